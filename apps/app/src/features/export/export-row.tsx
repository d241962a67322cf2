import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import type * as Chunk from '@/features/import/chunk';
import { loadChunk } from '@/features/import/load-chunk';
import { ErrorText } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

interface ExportRowProps {
  readonly title: string;
  readonly detail: string;
  readonly save: (chunk: typeof Chunk) => Promise<void>;
}

export function ExportRow({ title, detail, save }: ExportRowProps): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: () => loadChunk().then(save) });
  return (
    <ListRow
      title={title}
      detail={
        error ? <ErrorText>{error.message}</ErrorText> : isPending ? 'Gathering the games…' : detail
      }
      leading={<Icon glyph={FileDown} tone="muted" />}
      onPress={() => isPending || mutate()}
    />
  );
}
