import { messageActions } from '@porchlight/domain/chat/actions';
import type { Message } from '@porchlight/domain/chat/message';
import type { Poll } from '@porchlight/domain/chat/poll';
import { listed } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { Rows } from '../../components/Card';
import { Labelled } from '../../components/Labelled';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAct } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { useCopy } from '../../state/useCopy';
import { EmojiChoices } from './EmojiChoices';
import { Quote } from './Quote';
import { reactionsTo } from './Reactions';
import { useNameOf } from './useNameOf';

function WhoChose({ label, choices }: { label: string; choices: [string, string[]][] }): ReactNode {
  const nameOf = useNameOf();
  const chosen = choices.filter(([, userIds]) => userIds.length > 0);
  if (chosen.length === 0) return null;
  return (
    <Labelled label={label}>
      {chosen.map(([choice, userIds]) => (
        <Text key={choice}>
          <Text type="strong">{choice}</Text> · {listed(userIds.map(nameOf))}
        </Text>
      ))}
    </Labelled>
  );
}

interface Props {
  message: Message;
  poll: Poll | undefined;
  onReply(messageId: string): void;
  onClose(): void;
}

export function MessageSheet({ message, poll, onReply, onClose }: Props): ReactNode {
  const act = useAct();
  const copy = useCopy();
  const { me } = useHousehold();
  const { id, text, reactions } = message;
  const isMine = (emoji: string): boolean => reactions[emoji]?.includes(me.id) ?? false;

  async function remove(): Promise<void> {
    const loss = `${poll ? 'The poll and its votes' : 'It'} will be erased for everyone.`;
    const isSure = await confirmFirst(`Delete this ${poll ? 'poll' : 'message'}?`, loss, 'Delete for everyone');
    if (isSure) await act(messageActions.delete, id);
  }

  function closeAnd(run: () => unknown): void {
    onClose();
    run();
  }

  return (
    <Sheet title={poll ? 'Poll' : 'Message'} onClose={onClose}>
      <Quote original={message} />
      <EmojiChoices
        isChosen={isMine}
        onChoose={(emoji) => closeAnd(() => act(messageActions.react, id, { emoji, on: !isMine(emoji) }))}
      />
      <Rows>
        <Row icon="arrow-undo-outline" title="Reply" trailing={null} onPress={() => closeAnd(() => onReply(id))} />
        <Row icon="copy-outline" title="Copy" trailing={null} onPress={() => closeAnd(() => copy(text))} />
        {message.authorId === me.id && (
          <Row icon="trash-outline" tone="danger" title="Delete" trailing={null} onPress={() => closeAnd(remove)} />
        )}
      </Rows>
      <WhoChose label="Votes" choices={poll?.options.map(({ label, votes }) => [label, votes]) ?? []} />
      <WhoChose label="Reactions" choices={reactionsTo(message)} />
    </Sheet>
  );
}
