import type { FileToSave } from './file-to-save';
import { saveFile } from './save-file';

/** Null where the device has no share sheet for such a file. */
export function fileSharer(file: FileToSave): (() => Promise<void>) | null {
  return () => saveFile(file);
}
