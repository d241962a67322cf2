import { File } from 'expo-file-system';

export interface PickedFile {
  readonly name: string;
  readonly size: number;
  /** Reads the file, so check its size first. */
  bytes(): Promise<Uint8Array>;
}

/** Any type is offered, since phones disagree on that of a CSV file. Empty if cancelled. */
export async function pickFiles(): Promise<readonly PickedFile[]> {
  return (await File.pickFileAsync({ multipleFiles: true })).result ?? [];
}
