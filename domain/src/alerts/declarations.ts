import type { Declarations } from '../core/action';
import { noticeActions, notices } from './notice';

export const noticeDeclarations: Declarations = [[notices, noticeActions]];
