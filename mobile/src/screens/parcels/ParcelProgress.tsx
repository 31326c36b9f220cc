import type { Parcel } from '@porchlight/domain/parcels/parcel';
import { STAGE_NAMES, STAGE_STEPS, stageOf } from '@porchlight/domain/parcels/stages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { briefly } from '../../components/briefly';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Inline, layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useLook } from '../../theme/look';
import { radius } from '../../theme/scale';
import { STAGE_MARKS } from './stageMarks';
import { useTracking } from './useTracking';

const styles = StyleSheet.create({ step: { flex: 1, height: 6, borderRadius: radius.pill } });

/** Where the status came from. It speaks of a check only when a carrier did answer one. */
function useStatusSource({ statusBy, statusAt, lastCheckedAt }: Parcel): string {
  const dates = useDates();
  const tracking = useTracking();
  const { me, person } = useHousehold();
  if (statusBy !== null)
    return `Set by ${statusBy === me.id ? 'you' : briefly(person(statusBy)?.displayName ?? 'someone')} ${dates.ago(statusAt)}`;
  if (lastCheckedAt !== null) return `Checked ${dates.ago(lastCheckedAt)}`;
  return tracking === 'byHand' ? 'Updates are by hand' : 'No news yet';
}

export function ParcelProgress({ parcel, children }: { parcel: Parcel; children: ReactNode }): ReactNode {
  const { hues, colours } = useLook();
  const stage = stageOf(parcel);
  const hue = hues[STAGE_MARKS[stage].hue];
  return (
    <Card>
      <Inline gap="md">
        <IconTile name={STAGE_MARKS[stage].icon} hue={hue} size={48} />
        <View aria-live="polite" style={layout.fill}>
          <Text role="heading" aria-level={2} type="subheading">
            {STAGE_NAMES[stage]}
          </Text>
          <Text type="small" tone="soft">
            {useStatusSource(parcel)}
          </Text>
        </View>
      </Inline>
      <Inline aria-hidden gap="xs">
        {Array.from({ length: STAGE_STEPS.delivered }, (_, step) => (
          <View
            key={step}
            style={[styles.step, { backgroundColor: step < STAGE_STEPS[stage] ? hue.strong : colours.line }]}
          />
        ))}
      </Inline>
      {children}
    </Card>
  );
}
