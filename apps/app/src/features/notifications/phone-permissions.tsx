import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { askToBePunctual, askToNotify } from '@/platform/notifications';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ALARMS_TITLE, ALARMS_WHY } from './kinds';
import { ask, usePermissions } from './permissions';

/** What stands between this phone and its notifications, if anything. */
export function PhonePermissions(): ReactElement | null {
  const permissions = usePermissions();
  if (!permissions) return null;
  const allow = (prompt: () => Promise<unknown>): ReactElement => (
    <Button kind="quiet" label="Allow" onPress={() => ask(prompt)} />
  );
  if (!permissions.granted) {
    const prompt = permissions.canAsk ? askToNotify : () => Linking.openSettings();
    return <Notice tone="pending" title="Off on this phone" action={allow(prompt)} />;
  }
  if (permissions.isPunctual) return null;
  return (
    <Notice
      tone="pending"
      title={ALARMS_TITLE}
      detail={ALARMS_WHY}
      action={allow(askToBePunctual)}
    />
  );
}
