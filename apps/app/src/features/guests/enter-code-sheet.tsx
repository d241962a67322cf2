import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useApiMutation } from '@/data/queries';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

export function EnterCodeSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState('');
  // People paste the link, or the whole message around it, as often as the code.
  const code = (/\/claim\/([\w-]+)/.exec(typed)?.[1] ?? typed).replace(/[^a-z\d]/gi, '');
  const look = useApiMutation('POST /api/claims/preview', () => {
    onClose();
    router.push(`/claim/${code}`);
  });
  const submit = (): void => {
    if (!look.isPending) look.mutate({ body: { code } });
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
        error={look.error?.message}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
