// These open only once the age box is ticked.
import type { Login } from '@homepoker/protocol';
import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { Field, type FieldProps } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { useSignIn } from './use-sign-in';

interface TokenSheetProps extends FieldProps {
  readonly title: string;
  readonly toLogin: (typed: string) => [Login['provider'], string];
  readonly onClose: () => void;
}

function TokenSheet({ title, toLogin, onClose, ...field }: TokenSheetProps): ReactElement {
  const signIn = useSignIn(true);
  const [typed, setTyped] = useState('');
  const submit = (): void => void signIn.withToken(...toLogin(typed.trim()));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button kind="gold" label="Continue" busy={signIn.isBusy} onPress={submit} />}
    >
      <Field
        autoFocus
        {...field}
        value={typed}
        error={signIn.error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

// A device code is much shorter than a key.
const LONGEST_DEVICE_CODE = 18;

export function KeySheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  return (
    <TokenSheet
      title="Sign in to your account"
      label="Account key or device code"
      hint="Use the key you saved, or get a code from Settings, Add a device, where you are signed in."
      autoCapitalize="characters"
      autoComplete="off"
      toLogin={(typed) => [typed.length > LONGEST_DEVICE_CODE ? 'key' : 'deviceLink', typed]}
      onClose={onClose}
    />
  );
}

interface TestNameSheetProps {
  readonly provider: 'apple' | 'google';
  readonly onClose: () => void;
}

export function TestNameSheet({ provider, onClose }: TestNameSheetProps): ReactElement {
  return (
    <TokenSheet
      title="Test sign-in"
      label="Test name"
      hint="This server is in test mode: any name signs in as that person."
      toLogin={(typed) => [provider, `test:${typed}`]}
      onClose={onClose}
    />
  );
}
