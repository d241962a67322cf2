import { isRefusal } from '@homepoker/core';
import { findGuestCode } from '@homepoker/core/guests';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useApiMutation } from '@/data/queries';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

export function EnterCodeSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const [fault, setFault] = useState<string>();
  const look = useApiMutation('POST /api/claims/preview');
  const open = (code: string): void => {
    onClose();
    router.push(`/claim/${code}`);
  };
  const submit = (): void => {
    const code = findGuestCode(typed);
    setFault(isRefusal(code) ? code.message : undefined);
    if (isRefusal(code) || look.isPending) return;
    look.mutate({ body: { code } }, { onSuccess: () => open(code) });
  };
  return (
    <Sheet
      title="Claim guest games"
      onClose={onClose}
      footer={<Button kind="gold" label="See the games" busy={look.isPending} onPress={submit} />}
    >
      <Field
        autoFocus
        label="Guest code"
        placeholder="ABCD-2345"
        hint="Played without an account? The host can send you a code after the game."
        autoCapitalize="characters"
        autoComplete="off"
        value={typed}
        error={fault ?? look.error?.message}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
