import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from '../deviceServices';

/** The file stays in the cache, because Android's receiving app reads it after the sheet closes. */
export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
