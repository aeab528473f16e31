import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { formatContact } from '@/domain/account/contact';
import type { Person } from '@/domain/people/person';
import { useOwnAccount } from '@/hooks/account/useOwnAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { LinkRow, RowGroup } from '../ui';

export function AccountRows({ me }: { me: Person }) {
  const { navigate } = useAppNavigation();
  const account = useOwnAccount();

  return (
    <>
      <RowGroup title="Account">
        <LinkRow
          icon={UserRoundPen}
          label="Edit profile"
          disabled={!me.username}
          onPress={() => navigate('EditProfile')}
        />
        <LinkRow
          icon={Share}
          label="Share profile"
          onPress={() => navigate('Profile', { uid: me.uid })}
        />
        <LinkRow
          icon={AtSign}
          label="E-mail or phone"
          description={account && formatContact(account.contact)}
          onPress={() => navigate('ChangeContact')}
        />
      </RowGroup>
      <RowGroup title="Privacy and security">
        <LinkRow
          icon={KeyRound}
          label="Change password"
          onPress={() => navigate('ChangePassword')}
        />
        <LinkRow
          icon={ShieldCheck}
          label="Two-step sign-in"
          value={account && (account.twoStepEnabled ? 'On' : 'Off')}
          onPress={() => navigate('TwoStep')}
        />
        <LinkRow icon={Smartphone} label="Devices" onPress={() => navigate('Devices')} />
        <LinkRow icon={Ban} label="Blocked people" onPress={() => navigate('BlockedPeople')} />
      </RowGroup>
    </>
  );
}
