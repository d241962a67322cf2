import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { type Session, useSession } from '@/data/session';
import { saveFile } from '@/platform/save-file';
import { ErrorText } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

const UNITS = { amounts: 'hundredths of the currency', times: 'milliseconds since 1970, UTC' };

async function downloadMyData({ api }: Session): Promise<void> {
  const account = await api('GET /api/my-data', {});
  const games = [];
  let after: string | undefined;
  do {
    const page = await api('GET /api/my-data/games', { query: { after } });
    games.push(...page.games);
    after = page.next ?? undefined;
  } while (after);
  games.sort((a, b) => a.createdAt - b.createdAt);
  await saveFile({
    name: 'home-poker-data.json',
    mimeType: 'application/json',
    content: JSON.stringify({ units: UNITS, ...account, games }, null, 2),
  });
}

export function DownloadDataRow(): ReactElement {
  const session = useSession();
  const { mutate, isPending, error } = useMutation({ mutationFn: downloadMyData });
  const detail = isPending ? 'Gathering your games…' : 'Your profile and games, as JSON';
  return (
    <ListRow
      title="Download my data"
      detail={error ? <ErrorText>{error.message}</ErrorText> : detail}
      leading={<Icon glyph={Download} tone="muted" />}
      onPress={() => isPending || mutate(session)}
    />
  );
}
