export interface FileToSave {
  /** With its extension. It may hold what users typed. */
  readonly name: string;
  readonly mimeType: string;
  /** Text is saved as UTF-8. */
  readonly content: string | Uint8Array<ArrayBuffer>;
}

export function safeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|#%\p{Cc}]+/gu, '-').replace(/^[. ]+/, '');
}
