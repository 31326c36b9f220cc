import type { Dose, DoseState } from '@porchlight/domain/medication/today';
import { memo, type ReactNode } from 'react';
import { Facts } from '../../components/Facts';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useDates } from '../../state/dates';
import type { Tone } from '../../theme/look';
import { dayUnlessToday, outcomeOf } from './doseWords';

const MARKS: Record<DoseState, { name: IconName; tone: Tone }> = {
  taken: { name: 'checkmark-circle', tone: 'good' },
  skipped: { name: 'remove-circle', tone: 'faint' },
  missed: { name: 'alert-circle', tone: 'danger' },
  due: { name: 'time', tone: 'accent' },
  later: { name: 'time-outline', tone: 'soft' },
  unlogged: { name: 'ellipse-outline', tone: 'soft' },
};

interface Props {
  dose: Dose;
  /** Its day is in a heading above it. */
  isUnderDay?: boolean;
  onOpen(dose: Dose): void;
}

export const DoseRow = memo(function DoseRow({ dose, isUnderDay, onOpen }: Props): ReactNode {
  const dates = useDates();
  const day = !isUnderDay && dayUnlessToday(dose, dates);
  const time = dose.log?.asNeeded ? 'As needed' : dates.time(dose.scheduledAt);
  return (
    <Row
      leading={<Icon size={26} {...MARKS[dose.state]} />}
      title={dose.medication.name}
      detail={<Facts facts={[day, time, outcomeOf(dose, dates)]} />}
      onPress={() => onOpen(dose)}
    />
  );
});
