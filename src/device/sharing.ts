import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { PickedFile, SharedFile } from '@/types/AppDependencies';

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** The file stays in the cache directory, since the receiving app can read it after this returns. */
export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function pickFile(): Promise<PickedFile | null> {
  // Neither system knows GPX's MIME type, so a filter would disable GPX files in the picker.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
}
