import type { Dose, DoseState } from '@porchlight/domain/medication/today';
import { memo, type ReactNode } from 'react';
import { Facts } from '../../components/Facts';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useDates } from '../../state/dates';
import type { Tone } from '../../theme/look';
import { outcomeOf } from './doseWords';

const MARKS: Record<DoseState, { name: IconName; tone: Tone }> = {
  taken: { name: 'checkmark-circle', tone: 'good' },
  skipped: { name: 'remove-circle', tone: 'faint' },
  missed: { name: 'alert-circle', tone: 'danger' },
  due: { name: 'time', tone: 'accent' },
  later: { name: 'time-outline', tone: 'soft' },
  unlogged: { name: 'ellipse-outline', tone: 'soft' },
};

export const DoseRow = memo(function DoseRow({ dose, onOpen }: { dose: Dose; onOpen(dose: Dose): void }): ReactNode {
  const dates = useDates();
  return (
    <Row
      leading={<Icon size={26} {...MARKS[dose.state]} />}
      title={dose.medication.name}
      detail={<Facts facts={[dates.time(dose.scheduledAt), outcomeOf(dose, dates)]} />}
      onPress={() => onOpen(dose)}
    />
  );
});
