import { getDocumentAsync } from 'expo-document-picker';
import type { ChosenFile } from './device';

export async function chooseFile(): Promise<ChosenFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, size: file.size, bytes: () => file.arrayBuffer() } : null;
}
