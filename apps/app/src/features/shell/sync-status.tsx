import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useSync } from '@/data/session';
import { SignInChoices } from '@/features/sign-in/sign-in-choices';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { count } from '@/ui/words';

const SLOW_MS = 1_000;

/** Whether to say "Pending". Online, a change is confirmed too soon for that to be worth a flicker. */
export function useIsWaiting(isPending: boolean): boolean {
  const isCutOff = useSync(
    ({ connection }) => connection === 'offline' || connection === 'signedOut',
  );
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending]);
  return isPending && (isCutOff || isSlow);
}

export function PendingMark(): ReactElement {
  return (
    <Row gap="xs">
      <Icon glyph={CloudOff} tone="pending" size={15} />
      <Text variant="caption" tone="pending">
        Pending
      </Text>
    </Row>
  );
}

export function ConnectionBadge(): ReactElement | null {
  const styles = useStyles();
  const isOffline = useSync(({ connection }) => connection === 'offline');
  const unsent = useSync((client) => client.unsent.length);
  const isWaiting = useIsWaiting(unsent > 0);
  if (!isOffline && !isWaiting) return null;
  return (
    <Row role="status" gap="xs" style={styles.badge}>
      <Icon glyph={CloudOff} tone="pending" size={15} />
      <Text variant="label" tone="pending" numberOfLines={1}>
        {unsent > 0 ? `${unsent} to send` : 'Offline'}
      </Text>
    </Row>
  );
}

export function ServerFaultNotice(): ReactElement | null {
  const fault = useSync(({ serverFault }) => serverFault);
  if (fault === null) return null;
  return <Notice tone="pending" title="Kept on this device for now" detail={fault} />;
}

export function SignedOutNotice(): ReactElement | null {
  return useSync(({ connection }) => connection === 'signedOut') ? <SignInAgain /> : null;
}

function SignInAgain(): ReactElement {
  const unsent = useSync((client) => client.unsent.length);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="down"
        title="Your sign-in has ended"
        detail={
          unsent > 0
            ? `${count(unsent, 'change')} will be sent once you sign in.`
            : 'You can look, but not record.'
        }
        action={<Button kind="quiet" label="Sign in" onPress={() => setIsOpen(true)} />}
      />
      {isOpen && (
        <Sheet title="Sign in again" onClose={() => setIsOpen(false)}>
          <SignInChoices isReturning />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  badge: {
    flexShrink: 0,
    paddingHorizontal: space.s,
    borderRadius: radius.round,
    backgroundColor: theme.pendingWash,
  },
}));
