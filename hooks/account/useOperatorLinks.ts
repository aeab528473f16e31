import { Linking } from 'react-native';
import { useAdapters } from '../useClient';
import { useToast } from '../useOverlays';

/** Gives a function that opens one of the operator's pages, or says where it is if nothing can. */
export function useOperatorLinks() {
  const { operatorLinks } = useAdapters();
  const toast = useToast();
  return (page: keyof typeof operatorLinks) =>
    void Linking.openURL(operatorLinks[page]).catch(() =>
      toast(`No app here can open ${operatorLinks[page]}`),
    );
}
