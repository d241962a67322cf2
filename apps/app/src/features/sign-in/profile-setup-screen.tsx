import type { ReactElement } from 'react';
import { useUser } from '@/data/session';
import { likelyCurrency } from '@/features/settings/currency-field';
import { useProfileForm } from '@/features/settings/profile-form';
import { Button } from '@/ui/button';
import { Copyable } from '@/ui/copyable';
import { Card } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

export function ProfileSetupScreen({ newKey }: { readonly newKey?: string }): ReactElement {
  const user = useUser();
  const hasProviderName = user.providers.some((provider) => provider !== 'key');
  const form = useProfileForm({
    displayName: hasProviderName ? user.displayName : '',
    currency: likelyCurrency(),
  });
  return (
    <Screen
      title="Your profile"
      footer={<Button kind="gold" label="Continue" busy={form.isSaving} onPress={form.save} />}
    >
      {form.fields}
      {newKey && (
        <Card>
          <Text variant="strong">Save your account key</Text>
          <Text variant="caption" tone="muted">
            It is your password, and the way back in if you lose this device. Keep it somewhere
            safe.
          </Text>
          <Copyable text={newKey} what="account key" />
        </Card>
      )}
    </Screen>
  );
}
