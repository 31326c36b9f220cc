import { getDocumentAsync } from 'expo-document-picker';
import type { ChosenFile, TextFile } from './device';

export async function chooseFile(): Promise<ChosenFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, size: file.size, bytes: () => file.arrayBuffer() } : null;
}

/** Safari reads the file only once the person has agreed to the download. */
const KEPT_FOR_MS = 60_000;

export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_FOR_MS);
}

/** A download leaves no copy with the app. */
export const eraseSavedFiles = undefined;
