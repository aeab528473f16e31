import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { linkTo } from '@/domain/links';
import { useSession } from '../useSession';

/** The link names the uid, so it outlives a change of username and never leads to someone else. */
export function useProfileLink() {
  const { uid, adapters } = useSession();
  const url = createURL(linkTo.profile(uid));
  const share = useMutation({
    mutationFn: () => adapters.shareText(`Connect with me on Morrow: ${url}`),
  });
  const copy = useMutation({ mutationFn: () => setStringAsync(url), onSuccess: share.reset });
  return { share, copy };
}
