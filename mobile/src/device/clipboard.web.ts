/** expo-clipboard's way for plain HTTP needs the focus, which an open sheet takes back, and so it copies nothing. */
export async function copy(text: string): Promise<void> {
  if ('clipboard' in navigator) return navigator.clipboard.writeText(text);
  const holder = document.body.appendChild(document.createElement('pre'));
  holder.textContent = text;
  getSelection()?.selectAllChildren(holder);
  const isCopied = document.execCommand('copy');
  holder.remove();
  if (!isCopied) throw new Error('The browser refused to copy.');
}
