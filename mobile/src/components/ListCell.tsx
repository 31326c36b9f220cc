/** A phone tells a list whenever a row moves, so the usual cell will do. */
export const ListCell = undefined;
