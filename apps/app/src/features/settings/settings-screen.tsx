import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link2 from 'lucide-react-native/icons/link-2';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import Server from 'lucide-react-native/icons/server';
import Ticket from 'lucide-react-native/icons/ticket';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { appearanceStore, chooseAppearance } from '@/data/appearance';
import { useSavedQuery } from '@/data/queries';
import { useUser } from '@/data/session';
import { EnterCodeSheet } from '@/features/guests/enter-code-sheet';
import { NotificationsSheet } from '@/features/notifications/notifications-sheet';
import { ExportOwnResultsRow } from '@/features/export/own-results';
import { DownloadDataRow } from '@/features/privacy/download-data';
import { serverName } from '@/features/servers/links';
import { AppScreen } from '@/features/shell/app-screen';
import { LinkedSignInsSheet } from '@/features/sign-in/linked-sign-ins-sheet';
import { serverOrigin, switchServer } from '@/platform/server-origin';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { Icon } from '@/ui/icon';
import { List, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { AccountKeySheet, AddDeviceSheet, OtherDevicesSheet, SignOutSheet } from './account-sheets';
import { useProfileForm } from './profile-form';

const APPEARANCES = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

const SHEETS = {
  profile: ProfileSheet,
  claim: EnterCodeSheet,
  notifications: NotificationsSheet,
  signIns: LinkedSignInsSheet,
  device: AddDeviceSheet,
  key: AccountKeySheet,
  otherDevices: OtherDevicesSheet,
  signOut: SignOutSheet,
};

function ProfileSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { displayName, currency, paymentHandle } = useUser();
  const form = useProfileForm(
    { displayName, currency, paymentHandle: paymentHandle ?? '' },
    onClose,
  );
  return (
    <Sheet
      title="Your profile"
      onClose={onClose}
      footer={<Button kind="gold" label="Save" busy={form.isSaving} onPress={form.save} />}
    >
      {form.fields}
    </Sheet>
  );
}

export function SettingsScreen(): ReactElement {
  const user = useUser();
  const appearance = useStore(appearanceStore);
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const options = useSavedQuery('GET /auth/options', {}).data?.reply;
  const hasProviders = options && (options.apple !== 'off' || options.google !== 'off');
  const OpenSheet = sheet && SHEETS[sheet];
  const more = <Icon glyph={ChevronRight} tone="muted" />;
  return (
    <AppScreen isTab title="Settings">
      <List>
        <ListRow
          title={user.displayName}
          detail={`Profile · ${user.currency}`}
          leading={<Avatar name={user.displayName} url={user.avatarUrl} size={48} />}
          trailing={more}
          onPress={() => setSheet('profile')}
        />
        <ListRow
          title="Notifications"
          detail="Blinds, invitations and reminders"
          leading={<Icon glyph={Bell} tone="muted" />}
          trailing={more}
          onPress={() => setSheet('notifications')}
        />
        <ListRow
          title="Claim guest games"
          detail="Enter a code from a host"
          leading={<Icon glyph={Ticket} tone="muted" />}
          trailing={more}
          onPress={() => setSheet('claim')}
        />
      </List>
      <Section title="Appearance">
        <Segmented
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={chooseAppearance}
        />
      </Section>
      <Section title="Account">
        <List>
          <ListRow
            title="Add a device"
            detail="Sign in on another phone or computer"
            leading={<Icon glyph={QrCode} tone="muted" />}
            trailing={more}
            onPress={() => setSheet('device')}
          />
          <ListRow
            title="Account key"
            detail="Your way back in if you lose this device"
            leading={<Icon glyph={KeyRound} tone="muted" />}
            trailing={more}
            onPress={() => setSheet('key')}
          />
          {hasProviders && (
            <ListRow
              title="Apple and Google"
              detail="Link another way to sign in"
              leading={<Icon glyph={Link2} tone="muted" />}
              trailing={more}
              onPress={() => setSheet('signIns')}
            />
          )}
          {switchServer && (
            <ListRow
              title="Server"
              detail={serverName(serverOrigin())}
              leading={<Icon glyph={Server} tone="muted" />}
              trailing={more}
              onPress={() => router.push('/server')}
            />
          )}
          <ListRow
            title="Other devices"
            detail="Sign out one that is lost"
            leading={<Icon glyph={MonitorOff} tone="muted" />}
            trailing={more}
            onPress={() => setSheet('otherDevices')}
          />
          <ListRow
            title="Sign out"
            leading={<Icon glyph={LogOut} tone="muted" />}
            onPress={() => setSheet('signOut')}
          />
        </List>
      </Section>
      <Section title="Your data">
        <List>
          <ExportOwnResultsRow />
          <DownloadDataRow />
          <ListRow
            title="Delete account"
            leading={<Icon glyph={UserX} tone="muted" />}
            trailing={more}
            onPress={() => router.push('/delete-account')}
          />
        </List>
      </Section>
      {OpenSheet && <OpenSheet onClose={() => setSheet(null)} />}
    </AppScreen>
  );
}
