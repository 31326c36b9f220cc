import { messageActions } from '@porchlight/domain/chat/actions';
import type { Message } from '@porchlight/domain/chat/message';
import { use, useEffect, useState, type ReactNode, type RefObject } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, RoundButton } from '../../components/Button';
import { Inline, layout, Stack } from '../../components/layout';
import { BackContext } from '../../components/Page';
import { QuickField } from '../../components/QuickField';
import { Text } from '../../components/Text';
import { wordsFor } from '../../components/toast';
import { useSubmit } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { useIsKeyboardUp } from '../../state/useIsKeyboardUp';
import { useRemembered } from '../../state/useRemembered';
import { themed } from '../../theme/look';
import { pageWidth, space } from '../../theme/scale';
import { useIsWide } from '../../theme/useIsWide';
import { NewPollSheet } from './NewPollSheet';
import { Quote } from './Quote';

const useStyles = themed(({ colours }) => ({
  bar: { backgroundColor: colours.card, borderTopWidth: 1, borderColor: colours.line },
  column: {
    width: '100%',
    maxWidth: pageWidth.usual,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  quote: { flex: 1, paddingLeft: space.xs },
  controls: { alignItems: 'flex-end' },
  button: { marginBottom: 2 },
  // A margin, since scrolled text would run through padding and up to the rounded edge.
  typing: { marginVertical: space.sm, paddingVertical: space.xs },
  send: { backgroundColor: colours.accent },
}));

/** Enter sends in a browser. A phone's keyboard has no Shift-Enter, so there it starts a new line. */
const ENTER_KEY = Platform.select({
  web: { enterKeyHint: 'send' } as const,
  default: { enterKeyHint: 'enter', submitBehavior: 'newline' } as object,
});

/** Room for the phone's home bar, where the chat has taken the tab bar's place. */
function useHomeBarRoom(): number {
  const { bottom } = useSafeAreaInsets();
  const replacesTabs = !useIsWide() && use(BackContext) !== undefined;
  return !useIsKeyboardUp() && replacesTabs ? bottom : 0;
}

interface Props {
  input: RefObject<TextInput | null>;
  replyTo: Message | undefined;
  onEndReply(): void;
  onSent(): void;
}

export function Composer({ input, replyTo, onEndReply, onSent }: Props): ReactNode {
  const styles = useStyles();
  const submit = useSubmit();
  const [text, setText] = useRemembered(`chat.draft.${useHousehold().household.id}`, '');
  const [problem, setProblem] = useState<string>();
  const [isAsking, setAsking] = useState(false);
  const paddingBottom = useHomeBarRoom();
  const replyToId = replyTo?.id;
  const isBlank = text.trim() === '';

  useEffect(() => {
    if (replyToId) input.current?.focus();
  }, [replyToId, input]);

  async function send(): Promise<void> {
    if (isBlank) return;
    input.current?.focus();
    setText('');
    try {
      await submit(messageActions.create, { text, replyToId });
      onEndReply();
      onSent();
    } catch (error) {
      setText(text);
      setProblem(wordsFor(error));
    }
  }

  function change(typed: string): void {
    setText(typed);
    setProblem(undefined);
  }

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Stack gap="sm" style={styles.column}>
        {replyTo && (
          <Inline>
            <View style={styles.quote}>
              <Quote original={replyTo} lines={1} />
            </View>
            <IconButton icon="close" label="Cancel the reply" onPress={onEndReply} />
          </Inline>
        )}
        {problem !== undefined && (
          <Text role="alert" type="small" tone="danger" isCentred>
            {problem}
          </Text>
        )}
        <Inline style={styles.controls}>
          <View style={styles.button}>
            <RoundButton icon="stats-chart" tone="soft" label="New poll" onPress={() => setAsking(true)} />
          </View>
          <View style={layout.fill}>
            <QuickField
              isCapped
              ref={input}
              label="Message"
              shape="round"
              style={styles.typing}
              value={text}
              onChange={change}
              onEnter={send}
              {...ENTER_KEY}
            />
          </View>
          <IconButton
            icon="arrow-up"
            tone="onAccent"
            label="Send"
            disabled={isBlank}
            onPress={send}
            style={[styles.button, styles.send]}
          />
        </Inline>
      </Stack>
      {isAsking && <NewPollSheet onSent={onSent} onClose={() => setAsking(false)} />}
    </View>
  );
}
