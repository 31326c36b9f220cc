import type { Parcel, ParcelEvent } from '@porchlight/domain/parcels/parcel';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Heading } from '../../components/Heading';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { themed } from '../../theme/look';
import { radius, space } from '../../theme/scale';

const DOT = 14;
const SHOWN_AT_FIRST = 6;

const useStyles = themed(({ colours, hues, type }) => ({
  event: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: (type.strong.lineHeight - DOT) / 2 },
  dot: { width: DOT, height: DOT, borderRadius: radius.pill, backgroundColor: colours.line },
  latest: { backgroundColor: hues.parcels.strong, boxShadow: `0 0 0 3px ${hues.parcels.tint}` },
  thread: { flex: 1, width: 2, borderRadius: radius.pill, backgroundColor: colours.line },
  spaced: { paddingBottom: space.lg - 2 },
}));

/** Newest first. It starts with the parcel being added, unless its journey had begun by then. */
export function ParcelTimeline({ parcel: { events, createdAt, createdBy } }: { parcel: Parcel }): ReactNode {
  const styles = useStyles();
  const dates = useDates();
  const { person } = useHousehold();
  const [showsAll, setShowsAll] = useState(false);
  const added: ParcelEvent = {
    at: createdAt,
    text: `Added by ${person(createdBy)?.displayName}`,
    location: null,
    by: null,
  };
  const all = (events.some(({ at }) => at < createdAt) ? [...events] : [added, ...events]).reverse();
  const shown = showsAll ? all : all.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Heading title="Timeline">
        {all.length > SHOWN_AT_FIRST && (
          <LinkButton
            label={showsAll ? 'Show fewer' : `Show all ${all.length}`}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </Heading>
      <Card>
        <View role="list">
          {shown.map(({ at, text, location, by }, index) => {
            const hasEarlier = index < shown.length - 1;
            return (
              <View key={index} role="listitem" style={styles.event}>
                <View style={styles.rail}>
                  <View style={[styles.dot, index === 0 && styles.latest]} />
                  {hasEarlier && <View style={styles.thread} />}
                </View>
                <View style={[layout.fill, hasEarlier && styles.spaced]}>
                  <Text type="strong">{text}</Text>
                  <Facts facts={[dates.dayAndTime(at), location, person(by)?.displayName]} />
                </View>
              </View>
            );
          })}
        </View>
      </Card>
    </>
  );
}
