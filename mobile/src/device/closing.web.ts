/** Has the browser ask before the page is closed or reloaded. Returns a function that stops it. */
export function warnBeforeClosing(): () => void {
  const object = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', object);
  return () => removeEventListener('beforeunload', object);
}
