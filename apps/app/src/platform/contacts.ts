// Phones only.
import { Contact, ContactField, ContactsSortOrder, requestPermissionsAsync } from 'expo-contacts';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

export interface PhoneContact {
  readonly id: string;
  readonly name: string;
  readonly number: string;
}

/** Asks for permission if need be. There is one entry for each of a person's numbers. */
export async function readContacts(): Promise<PhoneContact[] | 'denied'> {
  if (!(await requestPermissionsAsync()).granted) return 'denied';
  const fields = [ContactField.FULL_NAME, ContactField.PHONES] as const;
  const people = await Contact.getAllDetails(fields, { sortOrder: ContactsSortOrder.GivenName });
  return people.flatMap(({ id, fullName, phones }) => {
    // Android lists a number once for each account that holds it.
    const numbers = new Map(phones.map(({ number }) => [number?.replace(/\D/g, ''), number]));
    return [...numbers].flatMap(([digits, number]) =>
      digits && number ? { id: `${id} ${digits}`, name: fullName || number, number } : [],
    );
  });
}

/** Opens the phone's own messages app. Resolves to false if there is none. */
export async function openText(numbers: string[], message: string): Promise<boolean> {
  if (!(await isAvailableAsync())) return false;
  await sendSMSAsync(numbers, message);
  return true;
}
