import { messages } from '@porchlight/domain/chat/message';
import { mayOpen } from '@porchlight/domain/core/modules';
import { useIsFocused } from '@react-navigation/native';
import { use, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { EmptyView, Skeleton } from '../../components/EmptyView';
import { ContentStyleContext, Page } from '../../components/Page';
import { useHousehold } from '../../state/household';
import { useIsLoading, useRecord, useRecords } from '../../state/records';
import { useIsWhole } from '../../state/spaceRecords';
import { themed } from '../../theme/look';
import { Composer } from './Composer';
import { LazyThread } from './lazyParts';
import type { ThreadHandle } from './Thread';

const useStyles = themed(({ colours }) => ({ thread: { flex: 1, borderTopWidth: 1, borderColor: colours.line } }));

function NoMessages({ onWrite }: { onWrite(): void }): ReactNode {
  const isLoading = useIsLoading(messages);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={use(ContentStyleContext)}>
      {isLoading ? (
        <Skeleton />
      ) : (
        <EmptyView
          icon="chatbubbles"
          hue="chat"
          title="No messages yet"
          hint="Say hello, or put something to a vote."
          action={{ label: 'Write a message', onPress: onWrite }}
        />
      )}
    </ScrollView>
  );
}

export function ChatPage(): ReactNode {
  const { household, members } = useHousehold();
  const isEmpty = useRecords(messages).length === 0;
  const isWhole = useIsWhole(household.id);
  const isFocused = useIsFocused();
  const [replyToId, setReplyToId] = useState<string | null>(null);
  const input = useRef<TextInput>(null);
  const thread = useRef<ThreadHandle>(null);
  const readers = members.filter((member) => mayOpen(member, 'chat'));
  return (
    <Page title="Chat" subtitle={readers.map(({ displayName }) => displayName).join(', ')} isFixed>
      <View style={useStyles().thread}>
        {isEmpty ? (
          <NoMessages onWrite={() => input.current?.focus()} />
        ) : (
          // It starts afresh, at the newest message, on each visit and once a first sync has filled in the gaps.
          isFocused && <LazyThread key={String(isWhole)} handle={thread} onReply={setReplyToId} />
        )}
      </View>
      <Composer
        input={input}
        replyTo={useRecord(messages, replyToId)}
        onEndReply={() => setReplyToId(null)}
        onSent={() => thread.current?.showNewest()}
      />
    </Page>
  );
}
