import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { type FileToSave, safeFileName } from './file-to-save';

/** Opens the share sheet, from which the file can be kept or sent. */
export async function saveFile({ name, mimeType, content }: FileToSave): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}
