import { formatContact } from '@/domain/account/contact';
import { Text } from '../ui';

/** A contact that stands out inside a sentence. */
export function ContactText({ contact }: { contact: string }) {
  return <Text variant="label">{formatContact(contact)}</Text>;
}
