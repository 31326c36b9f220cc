import type { Section } from '../../navigation/section';

declare module '../../navigation/section' {
  interface RouteParams {
    Chat: undefined;
  }
}

export const chatSection: Section = {
  module: 'chat',
  title: 'Chat',
  icon: 'chatbubbles',
  pages: [{ name: 'Chat', path: 'chat', page: () => () => null }],
};
