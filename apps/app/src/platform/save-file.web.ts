import { type FileToSave, safeFileName } from './file-to-save';

// Safari reads the address some time after the click.
const KEEP_ADDRESS_MS = 60_000;

/** Downloads the file. */
export function saveFile({ name, mimeType, content }: FileToSave): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
  return Promise.resolve();
}
