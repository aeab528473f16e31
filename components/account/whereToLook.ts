import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { kindOfContact } from '@/domain/account/contact';

/** The icon and title of a screen that waits for something sent to this contact. */
export function whereToLook(contact: string) {
  return kindOfContact(contact) === 'email'
    ? { icon: Mail, title: 'Check your inbox' }
    : { icon: MessageSquareText, title: 'Check your messages' };
}
