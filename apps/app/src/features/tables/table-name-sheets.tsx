import { nameFault } from '@homepoker/core';
import type { Table } from '@homepoker/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '@/data/queries';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { Sheet } from '@/ui/sheet';

interface NameSheetProps {
  readonly title: string;
  readonly action: string;
  readonly name: string;
  readonly state: { readonly isPending: boolean; readonly error: Error | null };
  readonly onSave: (body: { name: string }) => void;
  readonly onClose: () => void;
}

function NameSheet({ title, action, name, state, onSave, onClose }: NameSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { name } });
  const save = (): void => void (state.isPending || handleSubmit((body) => onSave(body))());
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button kind="gold" label={action} busy={state.isPending} onPress={save} />}
    >
      <FormField
        autoFocus
        control={control}
        name="name"
        check={nameFault}
        label="Table name"
        placeholder="Thursday crew"
        onSubmitEditing={save}
      />
      <ErrorText>{state.error?.message}</ErrorText>
    </Sheet>
  );
}

export function NewTableSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const create = useApiMutation('POST /api/tables', ({ id }) => {
    onClose();
    router.push(`/table/${id}`);
  });
  return (
    <NameSheet
      title="New table"
      action="Create table"
      name=""
      state={create}
      onSave={(body) => create.mutate({ body })}
      onClose={onClose}
    />
  );
}

export function RenameTableSheet({
  table,
  onClose,
}: {
  readonly table: Table;
  readonly onClose: () => void;
}): ReactElement {
  const rename = useApiMutation('PATCH /api/tables/:tableId', onClose);
  const save = (body: { name: string }): void =>
    rename.mutate({ params: { tableId: table.id }, body });
  return (
    <NameSheet
      title="Rename table"
      action="Save"
      name={table.name}
      state={rename}
      onSave={save}
      onClose={onClose}
    />
  );
}
