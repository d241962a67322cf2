import { type FileToSave, safeFileName } from './file-to-save';

export function fileSharer({ name, mimeType, content }: FileToSave): (() => Promise<void>) | null {
  const files = [new File([content], safeFileName(name), { type: mimeType })];
  if (!('canShare' in navigator) || !navigator.canShare({ files })) return null;
  return () =>
    navigator.share({ files }).catch((error: DOMException) => {
      // Closing the share sheet rejects, and is no error.
      if (error.name !== 'AbortError') throw error;
    });
}
