import { nextTurnOf, type BinSchedule } from '@porchlight/domain/bins/pickups';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Rows } from '../../components/Card';
import { MoveButtons } from '../../components/MoveButtons';
import { PeoplePicker } from '../../components/PeoplePicker';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import type { FieldBinding } from '../../state/useForm';

/** Who takes turns and in what order, with the next date that this gives each of them. */
export function RotaField({ schedule, ...binding }: FieldBinding<string[]> & { schedule: BinSchedule }): ReactNode {
  const dates = useDates();
  const { person } = useHousehold();
  const { value: rotation, onChange } = binding;
  return (
    <>
      <PeoplePicker label="Who takes turns" {...binding} />
      {rotation.length === 0 && (
        <Text type="small" tone="faint">
          With nobody chosen, all the adults get the reminder.
        </Text>
      )}
      {rotation.length > 1 && (
        <Rows>
          {rotation.map((id, index) => {
            const [member, turn] = [person(id), nextTurnOf(id, schedule, dates.today)];
            return (
              member && (
                <Row
                  key={id}
                  leading={<Avatar person={member} />}
                  title={member.displayName}
                  detail={turn && dates.day(turn)}
                  after={<MoveButtons name={member.displayName} items={rotation} index={index} onChange={onChange} />}
                />
              )
            );
          })}
        </Rows>
      )}
    </>
  );
}
