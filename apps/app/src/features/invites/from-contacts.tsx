import { nameKey } from '@homepoker/core';
import { useMutation } from '@tanstack/react-query';
import BookUser from 'lucide-react-native/icons/book-user';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';
import { openText, type PhoneContact, readContacts } from '@/platform/contacts';
import { Button } from '@/ui/button';
import { Tick } from '@/ui/choices';
import { ErrorText, Field } from '@/ui/field';
import { List } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { count } from '@/ui/words';

const MOST_SHOWN = 40;

interface ContactsSheetProps {
  readonly contacts: readonly PhoneContact[];
  readonly onSend: (numbers: string[]) => Promise<boolean>;
  readonly onClose: () => void;
}

function ContactsSheet({ contacts, onSend, onClose }: ContactsSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<readonly PhoneContact[]>([]);
  const send = useMutation({ mutationFn: onSend, onSuccess: (opened) => opened && onClose() });
  const wanted = nameKey(search);
  const matches = contacts.filter(({ name }) => nameKey(name).includes(wanted));
  const toggle = (contact: PhoneContact): void =>
    setChosen(
      chosen.includes(contact) ? chosen.filter((each) => each !== contact) : [...chosen, contact],
    );
  return (
    <Sheet
      title="Invite from contacts"
      subtitle="Your contacts stay on this phone"
      onClose={onClose}
      footer={
        <>
          <ErrorText>
            {send.isError || send.data === false
              ? 'This device cannot send texts. Close this and share the link instead.'
              : null}
          </ErrorText>
          <Button
            kind="gold"
            label={chosen.length > 0 ? `Text ${count(chosen.length, 'friend')}` : 'Text the link'}
            disabled={chosen.length === 0}
            onPress={() => send.mutate(chosen.map(({ number }) => number))}
          />
        </>
      }
    >
      <Field label="Search" value={search} onChangeText={setSearch} />
      <List>
        {matches.slice(0, MOST_SHOWN).map((contact) => (
          <ListRow
            key={contact.id}
            role="checkbox"
            aria-checked={chosen.includes(contact)}
            title={contact.name}
            detail={contact.number}
            leading={<Tick checked={chosen.includes(contact)} />}
            onPress={() => toggle(contact)}
          />
        ))}
      </List>
      {matches.length === 0 && <Text tone="muted">No contact with a phone number was found.</Text>}
      {matches.length > MOST_SHOWN && (
        <Text tone="muted">Search to find the other {matches.length - MOST_SHOWN}.</Text>
      )}
    </Sheet>
  );
}

/** Texts the invite from the phone itself. Permission is asked at the tap, and nothing is uploaded. */
export function FromContacts({ message }: { readonly message: string }): ReactElement {
  const read = useMutation({ mutationFn: readContacts, gcTime: 0 });
  return (
    <>
      <Button
        icon={BookUser}
        label="Invite from contacts"
        busy={read.isPending}
        onPress={() => read.mutate()}
      />
      <ErrorText>
        {read.isError ? 'Your contacts could not be read. Share the link.' : null}
      </ErrorText>
      {read.data === 'denied' && (
        <Notice
          tone="pending"
          title="Contacts are off for Home Poker"
          detail="You can still share the link."
          action={<Button kind="quiet" label="Settings" onPress={() => Linking.openSettings()} />}
        />
      )}
      {Array.isArray(read.data) && (
        <ContactsSheet
          contacts={read.data}
          onSend={(numbers) => openText(numbers, message)}
          onClose={read.reset}
        />
      )}
    </>
  );
}
