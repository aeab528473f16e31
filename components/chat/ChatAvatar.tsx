import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Avatar } from '@/components/ui';
import { usePhotoUri } from '@/hooks/media/usePhotoUri';

interface Props {
  conversationId: string;
  peerId?: string | null;
  photoUrl?: string | null;
  size?: number;
}

function GroupAvatar({ conversationId, photoUrl = null, size }: Props) {
  return <Avatar group name="" seed={conversationId} uri={usePhotoUri(photoUrl)} size={size} />;
}

export function ChatAvatar(props: Props) {
  return props.peerId ? (
    <PersonAvatar uid={props.peerId} size={props.size} />
  ) : (
    <GroupAvatar {...props} />
  );
}
