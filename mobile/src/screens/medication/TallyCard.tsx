import { dosesWithin, lastDays, tallyDoses, type LoggedDose } from '@porchlight/domain/medication/history';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useLook } from '../../theme/look';
import { tallyInWords } from './doseWords';
import { Meter } from './Meter';

const RECENT_DAYS = 30;
const styles = StyleSheet.create({ headline: { alignItems: 'baseline' } });

/** The share of doses taken lately or, for a course that ended longer ago, in all. */
export function TallyCard({ history }: { history: readonly LoggedDose[] }): ReactNode {
  const { colours } = useLook();
  const { today, zone } = useDates();
  const recent = useMemo(() => dosesWithin(history, lastDays(RECENT_DAYS, today), zone), [history, today, zone]);
  const tally = tallyDoses(recent.length > 0 ? recent : history);
  if (tally.percentTaken === null) return null;
  const parts = [
    { amount: tally.taken, colour: colours.good },
    { amount: tally.skipped, colour: colours.faint },
    { amount: tally.missed, colour: colours.danger },
  ];
  return (
    <Card>
      <Inline wraps style={styles.headline}>
        <Text type="title">{tally.percentTaken}% taken</Text>
        <Text type="small" tone="soft">
          {recent.length > 0 ? `in the last ${RECENT_DAYS} days` : 'in all'}
        </Text>
      </Inline>
      <Meter parts={parts} whole={tally.total} height={10} />
      <Text type="small" tone="soft">
        {tallyInWords(tally)}
      </Text>
    </Card>
  );
}
