import type { Medication } from '@porchlight/domain/medication/medication';
import { dosesToAsk, type Dose } from '@porchlight/domain/medication/today';
import { useState, type ReactNode } from 'react';
import { Rows } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Heading } from '../../components/Heading';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { DoseCard } from './DoseCard';
import { DoseRow } from './DoseRow';
import { DoseSheet } from './DoseSheet';
import { StockRow } from './StockRow';
import { useTapToLog } from './useLogDose';

function RowsIfAny({ title, children }: { title?: string; children: ReactNode[] }): ReactNode {
  if (!children.some(Boolean)) return null;
  return (
    <>
      {title !== undefined && <Heading title={title} />}
      <Rows>{children}</Rows>
    </>
  );
}

export function TodayView({ all, doses }: { all: readonly Medication[]; doses: readonly Dose[] }): ReactNode {
  const dates = useDates();
  const logDose = useTapToLog();
  const [opened, setOpened] = useState<Dose>();
  const asked = dosesToAsk(doses, dates.now);
  const current = all.filter(({ stoppedAt }) => stoppedAt === null);
  return (
    <>
      {asked.map((dose) => (
        <DoseCard key={dose.id} dose={dose} />
      ))}
      <RowsIfAny>
        {doses.map((dose) => !asked.includes(dose) && <DoseRow key={dose.id} dose={dose} onOpen={setOpened} />)}
      </RowsIfAny>
      <RowsIfAny title="As needed">
        {current.map(
          (medication) =>
            medication.times.length === 0 && (
              <Row
                key={medication.id}
                title={medication.name}
                detail={medication.dose}
                trailing={
                  <Chip
                    icon="add"
                    label="Log"
                    spokenLabel={`Log a dose of ${medication.name}`}
                    onPress={() => logDose({ medication }, 'taken')}
                  />
                }
              />
            ),
        )}
      </RowsIfAny>
      <RowsIfAny title="Stock">
        {current.map((medication) => (
          <StockRow key={medication.id} medication={medication} />
        ))}
      </RowsIfAny>
      <RowsIfAny title="Stopped">
        {all.map(
          ({ id, name, stoppedAt }) =>
            stoppedAt !== null && (
              <Row key={id} title={name} value={dates.day(stoppedAt)} onPress={() => go('MedicationDetails', { id })} />
            ),
        )}
      </RowsIfAny>
      {opened && <DoseSheet dose={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
