import AsyncStorage from '@react-native-async-storage/async-storage';
import Server from 'lucide-react-native/icons/server';
import { type ReactElement, useEffect, useState } from 'react';
import { HOME_ORIGIN, serverOrigin } from '@/platform/server-origin';
import { Icon } from '@/ui/icon';
import { List, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { serverName } from './links';

// The one value that all servers share.
const KEY = 'servers';

async function readServers(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? '[]') as string[];
}

export async function rememberServer(origin: string): Promise<void> {
  await AsyncStorage.setItem(KEY, JSON.stringify([...new Set([origin, ...(await readServers())])]));
}

interface KnownServersProps {
  readonly onChoose: (origin: string) => unknown;
}

/** These need no connection, since the phone may hold a night that is not sent yet. */
export function KnownServers({ onChoose }: KnownServersProps): ReactElement | null {
  const [saved, setSaved] = useState<string[]>([]);
  useEffect(() => void readServers().then(setSaved, () => undefined), []);
  const others = [...new Set([HOME_ORIGIN, ...saved])].filter((each) => each !== serverOrigin());
  if (others.length === 0) return null;
  return (
    <Section title="Switch to">
      <List>
        {others.map((origin) => (
          <ListRow
            key={origin}
            title={serverName(origin)}
            detail={origin === HOME_ORIGIN ? "This app's usual server" : undefined}
            leading={<Icon glyph={Server} tone="muted" />}
            onPress={() => onChoose(origin)}
          />
        ))}
      </List>
    </Section>
  );
}
