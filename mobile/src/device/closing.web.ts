/** Has the browser ask before the page is closed or reloaded. Returns a function that stops it. */
export function warnBeforeClosing(): () => void {
  const object = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', object);
  return () => removeEventListener('beforeunload', object);
}

/** Takes the browser's Back in place of the page, where the browser allows that. Returns a function that stops it. */
export function catchBack(onBack: () => void): () => void {
  function take(event: NavigateEvent): void {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }
  const { navigation }: Partial<Window> = window;
  navigation?.addEventListener('navigate', take);
  return () => navigation?.removeEventListener('navigate', take);
}
