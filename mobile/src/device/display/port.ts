/** Changes how the screen behaves, and returns a function that puts it back. */
export type ScreenHold = () => () => void;

export interface Display {
  keepAwake: ScreenHold;
  /** Full brightness. Absent in a browser, which has no say in it. */
  brighten?: ScreenHold;
}
