// These open only once the age box is ticked.
import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { Field, type FieldProps } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { logIn, SignInError, useAttempts } from './use-sign-in';

interface TokenSheetProps extends FieldProps {
  readonly title: string;
  readonly onSubmit: (typed: string) => Promise<void>;
  readonly onClose: () => void;
}

function TokenSheet({ title, onSubmit, onClose, ...field }: TokenSheetProps): ReactElement {
  const { isBusy, error, run } = useAttempts();
  const [typed, setTyped] = useState('');
  const submit = (): void =>
    void run(async () => {
      if (!typed.trim()) throw new SignInError(`Enter the ${field.label.toLowerCase()}.`);
      await onSubmit(typed.trim());
    });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button kind="gold" label="Continue" busy={isBusy} onPress={submit} />}
    >
      <Field
        autoFocus
        {...field}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

// A device code is much shorter than a key.
const LONGEST_DEVICE_CODE = 18;

function logInWithTyped(typed: string): Promise<void> {
  // Some cameras copy a QR code's link, which has the code after its `#`.
  const token = typed.replace(/^.*#/, '');
  const provider = token.length > LONGEST_DEVICE_CODE ? 'key' : 'deviceLink';
  return logIn({ provider, token, adult: true });
}

export function KeySheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  return (
    <TokenSheet
      title="Sign in to your account"
      label="Account key or device code"
      hint="Use the key you saved, or get a code from Settings, Add a device, where you are signed in."
      autoCapitalize="characters"
      autoComplete="off"
      onSubmit={logInWithTyped}
      onClose={onClose}
    />
  );
}

export function TestNameSheet(props: Pick<TokenSheetProps, 'onSubmit' | 'onClose'>): ReactElement {
  return (
    <TokenSheet
      title="Test sign-in"
      label="Test name"
      hint="This server is in test mode: any name signs in as that person."
      {...props}
    />
  );
}
