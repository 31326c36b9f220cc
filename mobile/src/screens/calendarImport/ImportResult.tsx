import type { CalendarFeed } from '@porchlight/domain/calendar/feed';
import { counted, inFigures } from '@porchlight/domain/core/text';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LinkButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { layout } from '../../components/layout';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { themed } from '../../theme/look';
import { radius, space } from '../../theme/scale';

const useStyles = themed(({ colours }) => ({
  figures: {
    flexDirection: 'row',
    paddingVertical: space.sm + 2,
    borderRadius: radius.md,
    backgroundColor: colours.inset,
  },
}));

/** What a calendar's last import did, or why it failed. */
export function ImportResult({ feed: { summary, skips, problem, eventCount } }: { feed: CalendarFeed }): ReactNode {
  const styles = useStyles();
  const [showsSkips, setShowsSkips] = useState(false);
  if (problem) {
    const [, cause, advice = ''] = /^(.+?\.)(?: (.*))?$/.exec(problem.message) ?? [];
    const comfort = eventCount > 0 ? `Its ${counted(eventCount, 'event is', 'events are')} still here.` : '';
    return <Callout kind="warning" lead={cause} text={`${advice} ${comfort}`} />;
  }
  const hasChanged = summary.added + summary.updated + summary.removed > 0;
  return (
    <>
      {hasChanged ? (
        <View style={styles.figures}>
          {(['added', 'updated', 'removed'] as const).map((outcome) => (
            <View
              key={outcome}
              accessible
              role="group"
              aria-label={`${summary[outcome]} ${outcome}`}
              style={layout.fill}
            >
              <Text type="heading" isCentred>
                {inFigures(summary[outcome])}
              </Text>
              <Text type="fine" tone="soft" isCentred>
                {outcome}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        <Callout kind="quiet" lead={`${counted(eventCount, 'event')}.`} text="Nothing has changed." />
      )}
      {summary.skipped > 0 && (
        <Callout kind="warning" text={`${counted(summary.skipped, 'event was', 'events were')} skipped.`}>
          <LinkButton label="See why" onPress={() => setShowsSkips(true)} />
        </Callout>
      )}
      {showsSkips && (
        <Sheet title="Skipped events" onClose={() => setShowsSkips(false)}>
          <Text tone="soft">Mend these in the original calendar. Any earlier copy stays here meanwhile.</Text>
          <Rows>
            {skips.map(({ title, reason }, index) => (
              <Row key={index} title={title ?? 'A private event'} detail={reason} />
            ))}
          </Rows>
          {summary.skipped > skips.length && (
            <Text type="small" tone="soft">
              And {summary.skipped - skips.length} more.
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}
