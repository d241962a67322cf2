import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

interface PasteSheetProps {
  readonly onRead: (text: string) => void;
  readonly onClose: () => void;
}

export function PasteSheet({ onRead, onClose }: PasteSheetProps): ReactElement {
  const [text, setText] = useState('');
  const read = (): void => {
    onRead(text);
    onClose();
  };
  return (
    <Sheet
      title="Paste cells"
      onClose={onClose}
      footer={<Button kind="gold" label="Read" disabled={text.trim() === ''} onPress={read} />}
    >
      <Field
        autoFocus
        multiline
        numberOfLines={6}
        autoCapitalize="none"
        label="Cells"
        hint="Copy them from your spreadsheet, with their headings."
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
