import type { Section } from '../../navigation/section';
import { ChatPage } from './ChatPage';
import { LazyThread } from './lazyParts';
import { useChatSummary, useUnreadCount } from './unread';

declare module '../../navigation/section' {
  interface RouteParams {
    Chat: undefined;
  }
}

export const chatSection: Section = {
  module: 'chat',
  title: 'Chat',
  icon: 'chatbubbles',
  pages: [{ name: 'Chat', path: 'chat', page: () => ChatPage }],
  needsFullHeight: true,
  useSummary: useChatSummary,
  useBadge: useUnreadCount,
  preloads: () => [LazyThread],
};
