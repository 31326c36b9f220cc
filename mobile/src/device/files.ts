import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ChosenFile, TextFile } from './device';

export async function chooseFile(): Promise<ChosenFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, bytes: () => file.arrayBuffer() };
}

const savedFiles = (): Directory => new Directory(Paths.cache, 'saved');

export function eraseSavedFiles(): void {
  const folder = savedFiles();
  if (folder.exists) folder.delete();
}

/** The file stays in the cache, since Android's chosen app may read it after the sheet has closed. */
export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  eraseSavedFiles();
  const file = new File(savedFiles(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
