import { field, words } from '../controls';
import type { Stop } from './stop';

export const CHAT_STOPS: Stop[] = [
  ['chat', '/chat', (page) => words(page, /hot chocolate|No messages yet/).waitFor()],
  ['chat-message', '/chat', 'Options for “In the airing'],
  ['chat-reactions', '/chat', 'Options for “Where shall', 'More reactions'],
  [
    'chat-reply',
    '/chat',
    'Options for “Anywhere',
    /^Reply$/,
    (page) => field(page, 'Message').fill('The café by the lifeboat station does the one with marshmallows'),
  ],
  ['chat-new-poll', '/chat', 'New poll', 'Pick a time'],
  ['chat-delete', '/chat', 'Options for “In the airing', /^Delete$/],
];
