import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { ErrorText } from './field';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  readonly title: string;
  readonly message: string;
  readonly confirm: ButtonProps;
  readonly error?: string | null;
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

/** Only for what cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirm,
  error,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button kind="danger" {...confirm} />
          <Button kind="quiet" label="Not now" onPress={onClose} />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
      {children}
      <ErrorText>{error}</ErrorText>
    </Sheet>
  );
}
