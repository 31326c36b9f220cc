import { binNames, peopleOnDuty, type BinDay } from '@porchlight/domain/bins/pickups';
import type { ReactNode } from 'react';
import { Avatars } from '../../components/Avatar';
import { Facts } from '../../components/Facts';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useLook } from '../../theme/look';
import { BinMarks } from './BinMark';
import { moveInWords, turnInWords } from './binWords';

export function BinDayRow({ binDay, onPress }: { binDay: BinDay; onPress?(): void }): ReactNode {
  const dates = useDates();
  const home = useHousehold();
  const { hues } = useLook();
  const { day, pickups, isCancelled } = binDay;
  if (isCancelled)
    return (
      <Row
        leading={<IconTile name="close" hue={hues.quiet} />}
        title={
          <Text tone="faint" isStruck lines={3}>
            {binNames(pickups)}
          </Text>
        }
        detail={<Facts facts={[dates.day(day), { text: 'cancelled', tone: 'warning' }]} />}
        trailing={null}
        onPress={onPress}
      />
    );
  const moved = moveInWords(pickups, dates);
  return (
    <Row
      leading={<BinMarks colours={pickups.map(({ bin }) => bin.colour)} />}
      title={binNames(pickups)}
      detail={
        <>
          <Facts lines={3} facts={[dates.day(day), turnInWords(pickups, home)]} />
          <Facts facts={[moved && { text: moved, tone: 'warning' }]} />
        </>
      }
      trailing={<Avatars people={peopleOnDuty(pickups).flatMap((id) => home.person(id) ?? [])} />}
      onPress={onPress}
    />
  );
}
