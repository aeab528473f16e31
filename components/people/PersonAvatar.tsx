import { Avatar } from '@/components/ui';
import { usePhotoUri } from '@/hooks/media/usePhotoUri';
import { usePerson } from '@/hooks/people/usePerson';

interface Props {
  uid: string;
  size?: number;
  className?: string;
}

export function PersonAvatar({ uid, ...look }: Props) {
  const { username, displayName, avatarUrl } = usePerson(uid);
  const uri = usePhotoUri(avatarUrl);
  return <Avatar name={username ? displayName : ''} uri={uri} seed={uid} {...look} />;
}
