import type { Declarations } from '../core/action';
import { bookmarkActions, messageActions, pollActions } from './actions';
import { chatBookmarks, chatThreads, messages } from './message';
import { polls } from './poll';

export const chatDeclarations: Declarations = [
  [chatThreads, {}],
  [chatBookmarks, bookmarkActions],
  [messages, messageActions],
  [polls, pollActions],
];
