import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ChosenFile, TextFile } from './device';

const savedFiles = (): Directory => new Directory(Paths.cache, 'saved');

export function eraseSavedFiles(): void {
  const folder = savedFiles();
  if (folder.exists) folder.delete();
}

/**
 * A place for a file on its way into or out of the app. It stays until the next one or until signing out, since
 * Android's chosen app may read it after the share sheet has closed.
 */
export function passingFile(name: string): File {
  eraseSavedFiles();
  savedFiles().create();
  return new File(savedFiles(), name);
}

export async function chooseFile(): Promise<ChosenFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const file = passingFile('chosen');
  await new File(asset.uri).move(file);
  return { name: asset.name, size: file.size, bytes: () => file.arrayBuffer() };
}

export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = passingFile(name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
