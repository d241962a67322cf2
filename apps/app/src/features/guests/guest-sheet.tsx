import { distinctNames, nameFault } from '@homepoker/core';
import type { Table } from '@homepoker/protocol';
import Merge from 'lucide-react-native/icons/merge';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation, useSavedQuery } from '@/data/queries';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/choices';
import { ErrorText } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface GuestSheetProps {
  readonly table: Table;
  readonly guest: Table['guests'][number];
  readonly onClose: () => void;
}

function MergeSheet({ table, guest, onClose }: GuestSheetProps): ReactElement {
  const merge = useApiMutation('POST /api/tables/:tableId/guests/:guestId/merge', onClose);
  const [intoId, setIntoId] = useState('');
  const labels = distinctNames(table.guests);
  const [own, into] = [labels.get(guest.id), labels.get(intoId)];
  const params = { tableId: table.id, guestId: guest.id };
  return (
    <Sheet
      title={`Who is ${own}?`}
      onClose={onClose}
      footer={
        <>
          <ErrorText>{merge.error?.message}</ErrorText>
          <Button
            kind="danger"
            label={into ? `Merge into ${into}` : 'Merge'}
            note="This cannot be undone"
            disabled={!into}
            busy={merge.isPending}
            onPress={() => merge.mutate({ params, body: { intoId } })}
          />
        </>
      }
    >
      <Text tone="muted">Their nights and payments move to the name that you choose.</Text>
      <ChipChoice
        label="Merge into"
        options={[...labels].flatMap(([value, label]) =>
          value === guest.id ? [] : { value, label },
        )}
        value={intoId}
        onChange={(id) => {
          merge.reset();
          setIntoId(id);
        }}
      />
    </Sheet>
  );
}

/** A guest with results can be given them. One with none can go. */
function WayOffRoster({ table, guest, onClose }: GuestSheetProps): ReactElement | null {
  const tableId = table.id;
  const records = useSavedQuery('GET /api/tables/:tableId/standings', { params: { tableId } });
  const remove = useApiMutation('DELETE /api/tables/:tableId/guests/:guestId', onClose);
  if (!records.data) return null;
  const { standings } = records.data.reply;
  if (standings.some(({ rows }) => rows.some(({ person }) => person.id === guest.id))) {
    return (
      <Text variant="caption" tone="muted">
        To move their results to an account, open a game that they played and send a guest code.
      </Text>
    );
  }
  return (
    <>
      <Button
        kind="quiet"
        icon={UserMinus}
        label="Remove this guest"
        busy={remove.isPending}
        onPress={() => remove.mutate({ params: { tableId, guestId: guest.id } })}
      />
      <ErrorText>{remove.error?.message}</ErrorText>
    </>
  );
}

export function GuestSheet(props: GuestSheetProps): ReactElement {
  const { table, guest, onClose } = props;
  const [isMerging, setIsMerging] = useState(false);
  const rename = useApiMutation('PATCH /api/tables/:tableId/guests/:guestId', onClose);
  const { control, handleSubmit } = useForm({ defaultValues: { name: guest.name } });
  const params = { tableId: table.id, guestId: guest.id };
  const save = (): void => void handleSubmit((body) => rename.mutate({ params, body }))();
  if (isMerging) return <MergeSheet {...props} />;
  return (
    <Sheet
      title={guest.name}
      subtitle="Guest"
      onClose={onClose}
      footer={<Button kind="gold" label="Save" busy={rename.isPending} onPress={save} />}
    >
      <FormField
        control={control}
        name="name"
        check={nameFault}
        label="Name"
        hint="It changes in all their games."
        autoCapitalize="words"
        onSubmitEditing={save}
      />
      <ErrorText>{rename.error?.message}</ErrorText>
      {table.guests.length > 1 && (
        <Button
          kind="quiet"
          icon={Merge}
          label="Merge with another guest"
          onPress={() => setIsMerging(true)}
        />
      )}
      <WayOffRoster {...props} />
    </Sheet>
  );
}
