// One lazy file for both, since a library that two lazy files share goes into the first download.
export { Thread } from './chat/Thread';
export { NoteBoard } from './notes/NoteBoard';
