import { lazyPart } from '../../components/lazyPart';

export const LazyNoteBoard = lazyPart(async () => (await import('../flashLists')).NoteBoard);
