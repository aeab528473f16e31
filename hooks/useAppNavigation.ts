import { useNavigation } from '@react-navigation/native';
import type { Navigation } from '@/types/routes';

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}
