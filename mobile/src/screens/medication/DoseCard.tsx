import type { DoseAnswer } from '@porchlight/domain/medication/medication';
import type { Dose } from '@porchlight/domain/medication/today';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { IconTile } from '../../components/Icon';
import { Columns, Inline, layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useLook } from '../../theme/look';
import { dayUnlessToday, NEVER_CUT, outcomeOf } from './doseWords';
import { useTapToLog } from './useLogDose';

export function AnswerButtons({ onAnswer }: { onAnswer(answer: DoseAnswer): unknown }): ReactNode {
  return (
    <Columns>
      <Button label="Taken" onPress={() => onAnswer('taken')} />
      <Button kind="quiet" label="Skipped" onPress={() => onAnswer('skipped')} />
    </Columns>
  );
}

/** A dose that is waiting for its answer. Its children sit at the right of its name. */
export function DoseCard({ dose, children }: { dose: Dose; children?: ReactNode }): ReactNode {
  const dates = useDates();
  const { hues } = useLook();
  const logDose = useTapToLog();
  const { medication, state } = dose;
  const time = dates.time(dose.scheduledAt);
  const when = [dayUnlessToday(dose, dates), state === 'later' ? `due ${time}` : time];
  return (
    <View role="group" aria-label={`${medication.name} at ${time}`}>
      <Card>
        <Inline gap="md">
          <IconTile name="medkit" hue={hues.medication} />
          <View style={layout.fill}>
            <Text type="strong" lines={3}>
              {medication.name}
            </Text>
            <Facts lines={NEVER_CUT} facts={[medication.dose, ...when, outcomeOf(dose, dates)]} />
          </View>
          {children}
        </Inline>
        <AnswerButtons onAnswer={(answer) => logDose(dose, answer)} />
      </Card>
    </View>
  );
}
