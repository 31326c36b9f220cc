import { pollActions } from '@porchlight/domain/chat/actions';
import { tally, type Poll, type PollChoice, type Tally } from '@porchlight/domain/chat/poll';
import { counted, listed } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatars } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Inline, layout, Stack } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useAct } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useHasPassed } from '../../state/useHasPassed';
import { themed } from '../../theme/look';
import { radius, reach, space } from '../../theme/scale';
import { useNameOf } from './useNameOf';

const useStyles = themed(({ colours }) => ({
  option: { borderRadius: radius.md, borderWidth: 1, borderColor: colours.line, overflow: 'hidden' },
  marked: { borderColor: colours.accent },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colours.accentTint },
  beaten: { backgroundColor: colours.inset },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  words: {
    ...layout.inline,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    minHeight: reach.least,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
}));

function outcomeInWords({ leaders }: Tally): string {
  const labels = listed(leaders.map(({ label }) => label));
  if (leaders.length === 0) return 'Nobody voted';
  return leaders.length === 1 ? `Winner: ${labels}` : `It’s a tie: ${labels}`;
}

interface ChoiceProps {
  poll: Poll;
  option: PollChoice;
  result: Tally;
  isClosed: boolean;
}

function Choice({ poll, option, result: { total, leaders }, isClosed }: ChoiceProps): ReactNode {
  const styles = useStyles();
  const act = useAct();
  const nameOf = useNameOf();
  const { me, person } = useHousehold();
  const { id, label, votes } = option;
  const isMine = votes.includes(me.id);
  const isMarked = isClosed ? leaders.includes(option) : isMine;
  const voters = votes.length > 0 ? `: ${listed(votes.map(nameOf))}` : '';
  const frame = [styles.option, isMarked && styles.marked];
  const meaning = {
    role: 'radio',
    'aria-checked': isMine,
    'aria-label': `${label}, ${counted(votes.length, 'vote')}${voters}`,
  } as const;
  const contents = (
    <>
      <View
        style={[
          styles.bar,
          isClosed && !isMarked && styles.beaten,
          { width: `${(100 * votes.length) / (total || 1)}%` },
        ]}
      />
      <View style={styles.words}>
        {isMarked && <Icon name={isClosed ? 'trophy' : 'checkmark-circle'} tone="accent" size={18} />}
        <Text type="strong" style={styles.label}>
          {label}
        </Text>
        <Inline gap="xs">
          <Avatars people={votes.flatMap((userId) => person(userId) ?? [])} size={26} />
          {isClosed && (
            <Text type="label" tone="soft">
              {votes.length}
            </Text>
          )}
        </Inline>
      </View>
    </>
  );
  // A disabled `Tap` would fade the results.
  return isClosed ? (
    <View accessible aria-disabled style={frame} {...meaning}>
      {contents}
    </View>
  ) : (
    <Tap onPress={() => act(pollActions.vote, poll.id, { optionId: isMine ? null : id })} style={frame} {...meaning}>
      {contents}
    </Tap>
  );
}

/** A poll inside its bubble: live bars until it closes, and then the result. */
export function Ballot({ poll }: { poll: Poll }): ReactNode {
  const dates = useDates();
  const isClosed = useHasPassed(Date.parse(poll.closesAt)) || poll.closed;
  const result = tally(poll);
  const votes = counted(result.total, 'vote');
  const day = dates.day(poll.closesAt).replace(/^To/, 'to');
  return (
    <Stack gap="sm">
      <Text type="subheading">{poll.question}</Text>
      <Stack gap="sm" role="radiogroup" aria-label={poll.question}>
        {poll.options.map((option) => (
          <Choice key={option.id} poll={poll} option={option} result={result} isClosed={isClosed} />
        ))}
      </Stack>
      <View>
        {isClosed && <Text type="label">{outcomeInWords(result)}</Text>}
        <Text type="small" tone="soft">
          {isClosed ? `Final results · ${votes}` : `${votes} · closes ${day} at ${dates.time(poll.closesAt)}`}
        </Text>
      </View>
    </Stack>
  );
}
