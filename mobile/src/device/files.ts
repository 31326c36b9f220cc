import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { ChosenFile } from './device';

export async function chooseFile(): Promise<ChosenFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, bytes: () => file.arrayBuffer() };
}
