import type { ImportHead, ImportLine } from '@homepoker/protocol';
import type { Flag } from '../db/schema.ts';

export interface ImportRow extends Omit<ImportHead, 'people'> {
  id: string;
  tableId: string;
  createdBy: string;
  createdAt: number;
  status: ImportLine['status'] | 'uploading';
  failure: string | null;
  handled: number;
  added: number;
}

declare module '../db/schema.ts' {
  interface Schema {
    imports: ImportRow;
    importPeople: {
      importId: string;
      position: number;
      /** A member or a guest. Either may be gone by the time this is read. */
      personId: string;
      isNew: Flag;
      /** A new guest's name, until the guest is made. */
      newName: string | null;
      /** Joined by spaces. */
      nameDigests: string;
    };
    /** Nights that have been checked and not yet written, as JSON. */
    stagedNights: { importId: string; position: number; night: string };
    importedGames: { tableId: string; key: string; importId: string; gameId: string };
    nameMatches: { tableId: string; nameDigest: string; personId: string };
  }
}
