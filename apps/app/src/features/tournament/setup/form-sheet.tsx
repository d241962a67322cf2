import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { ErrorText } from '@/ui/field';
import { Sheet, type SheetProps } from '@/ui/sheet';

interface FormSheetProps extends Omit<SheetProps, 'footer' | 'onSubmit'> {
  readonly isChanged: boolean;
  /** Beside Save, so that it is seen however far the form has scrolled. */
  readonly error: string | null | undefined;
  readonly saveLabel?: string;
  readonly onSave: () => unknown;
}

/** A form in a sheet, which asks before it drops what was typed. */
export function FormSheet({
  isChanged,
  error,
  saveLabel = 'Save',
  onSave,
  onClose,
  ...sheet
}: FormSheetProps): ReactElement {
  const [isLeaving, setIsLeaving] = useState(false);
  if (isLeaving) {
    return (
      <ConfirmSheet
        title="Discard your changes?"
        message="They have not been saved."
        confirm={{ label: 'Discard', onPress: onClose }}
        onClose={() => setIsLeaving(false)}
      />
    );
  }
  return (
    <Sheet
      {...sheet}
      onSubmit={onSave}
      onClose={isChanged ? () => setIsLeaving(true) : onClose}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button kind="gold" label={saveLabel} onPress={onSave} />
        </>
      }
    />
  );
}
