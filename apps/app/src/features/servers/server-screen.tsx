import { isRefusal } from '@homepoker/core';
import { router, useLocalSearchParams } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactElement, useState } from 'react';
import { request } from '@/data/api';
import { goBack } from '@/features/shell/navigation';
import { QrScanner } from '@/platform/qr-scanner';
import { HOME_ORIGIN, serverOrigin, switchServer } from '@/platform/server-origin';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { readServerLink, type ServerLink } from './address';
import { KnownServers, rememberServer } from './known-servers';
import { serverName } from './links';

async function isHomePoker(origin: string): Promise<boolean> {
  const options = await request('GET /auth/options', {}, null, origin).catch(() => null);
  return typeof options?.newKeyAccounts === 'boolean';
}

async function open({ origin, path }: ServerLink): Promise<void> {
  if (origin === serverOrigin()) return router.dismissTo(path);
  await rememberServer(origin);
  await switchServer?.(origin, path);
}

export function ServerScreen(): ReactElement {
  const { link = '' } = useLocalSearchParams<{ link?: string }>();
  const [typed, setTyped] = useState(link);
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [isScanning, setIsScanning] = useState(false);

  const go = (server: ServerLink): Promise<void> =>
    open(server).catch(() => setError('This phone could not save the change. Try again.'));

  async function connect(): Promise<void> {
    const server = readServerLink(typed);
    if (isRefusal(server)) return setError(server.message);
    setError(null);
    setIsBusy(true);
    if (server.origin === HOME_ORIGIN || (await isHomePoker(server.origin))) await go(server);
    else {
      const name = serverName(server.origin);
      setError(`No Home Poker server answered at ${name}. Check the address and your network.`);
    }
    setIsBusy(false);
  }

  function takeScan(text: string): void {
    setIsScanning(false);
    setError(null);
    setTyped(text);
  }

  return (
    <Screen
      title="Server"
      subtitle={`Now on ${serverName(serverOrigin())}`}
      onBack={goBack}
      footer={<Button kind="gold" label="Connect" busy={isBusy} onPress={connect} />}
    >
      <Text tone="muted">
        {link
          ? 'That link belongs to another server. Connect to open it.'
          : 'If your group runs its own server, scan its QR code or one of its invites.'}{' '}
        Each server keeps its own sign-in, games and unsent entries.
      </Text>
      <Button icon={ScanQrCode} label="Scan a QR code" onPress={() => setIsScanning(true)} />
      <Field
        label="Address or invite link"
        placeholder="192.168.1.20:8080"
        inputMode="url"
        autoCapitalize="none"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={() => void connect()}
      />
      <KnownServers onChoose={(origin) => go({ origin, path: '/' })} />
      {isScanning && (
        <Sheet title="Scan a QR code" onClose={() => setIsScanning(false)}>
          <QrScanner onRead={takeScan} />
        </Sheet>
      )}
    </Screen>
  );
}
