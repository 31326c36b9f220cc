import { binNames, type BinDay, type Pickup } from '@porchlight/domain/bins/pickups';
import { addDays, daysBetween } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { briefly } from '../../components/briefly';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Inline, layout, Stack } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useDates, type Dates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { paintOf } from '../../theme/binPaints';
import { radius, reach, space } from '../../theme/scale';
import { BinMark } from './BinMark';
import { moveInWords } from './binWords';

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl, padding: space.lg + 4 },
  duty: { borderRadius: radius.md, paddingVertical: space.sm, paddingHorizontal: space.sm + 2, minHeight: reach.usual },
  change: {
    ...layout.inline,
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: reach.least,
    marginTop: -space.sm,
    marginBottom: -space.lg,
  },
});

function dutyInWords(name: string | undefined, day: string, dates: Dates): string {
  const away = daysBetween(dates.today, day);
  if (name === undefined) return 'Nobody is on duty';
  if (away === 0 || away > 7) return `${briefly(name)}’s turn`;
  return `${briefly(name)} puts it out ${away === 1 ? 'tonight' : `on ${dates.weekday(addDays(day, -1))}`}`;
}

function DutyLine({ pickup, ground, isShared }: { pickup: Pickup; ground: string; isShared: boolean }): ReactNode {
  const dates = useDates();
  const person = useHousehold().person(pickup.onDuty);
  const { ink, panel } = paintOf(ground);
  const face = person && <Avatar person={person} size={34} />;
  return (
    <Inline style={[styles.duty, { backgroundColor: panel }]}>
      {isShared ? <BinMark colour={pickup.bin.colour} size={34} /> : face}
      <View style={layout.fill}>
        {isShared && (
          <Text type="strong" colour={ink} lines={2}>
            {pickup.bin.name}
          </Text>
        )}
        <Text type={isShared ? 'small' : 'strong'} colour={ink} lines={3}>
          {dutyInWords(person?.displayName, pickup.day, dates)}
        </Text>
      </View>
      {isShared && face}
    </Inline>
  );
}

/** The next bin day, in the colour of the bin that is easiest to forget: the one that goes least often. */
export function NextBinsCard({ binDay, onChange }: { binDay: BinDay; onChange?(): void }): ReactNode {
  const dates = useDates();
  const { day, pickups } = binDay;
  const ground = pickups.reduce((a, b) => (b.bin.intervalWeeks > a.bin.intervalWeeks ? b : a)).bin.colour;
  const { ink } = paintOf(ground);
  const names = binNames(pickups);
  const moved = moveInWords(pickups, dates);
  return (
    <Card style={[styles.card, { backgroundColor: ground }]}>
      <Inline>
        <View style={layout.fill}>
          <Text type="label" colour={ink}>
            Next collection
          </Text>
          <Text role="heading" aria-level={2} type={names.length > 14 ? 'heading' : 'display'} colour={ink} lines={3}>
            {names}
          </Text>
          <Text colour={ink}>
            {daysBetween(dates.today, day) < 2 && `${dates.day(day)}, `}
            {dates.fullDate(day, 'long')}
          </Text>
          {moved !== null && (
            <Text type="small" colour={ink}>
              {moved}
            </Text>
          )}
        </View>
        {pickups.length === 1 && <Icon name="trash-outline" size={56} colour={ink} />}
      </Inline>
      <Stack gap="sm">
        {pickups.map((pickup) => (
          <DutyLine
            key={pickup.bin.id + pickup.usualDay}
            pickup={pickup}
            ground={ground}
            isShared={pickups.length > 1}
          />
        ))}
      </Stack>
      {onChange && (
        <Tap onPress={onChange} style={styles.change}>
          <Icon name="calendar-outline" size={16} colour={ink} />
          <Text type="label" colour={ink}>
            Move or cancel
          </Text>
        </Tap>
      )}
    </Card>
  );
}
