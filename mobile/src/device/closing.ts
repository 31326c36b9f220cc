/** A phone gives an app no say in being closed. */
export function warnBeforeClosing(): (() => void) | undefined {
  return undefined;
}

/** Android gives its Back to an open `Modal` by itself. */
export function catchBack(_onBack: () => void): (() => void) | undefined {
  return undefined;
}
