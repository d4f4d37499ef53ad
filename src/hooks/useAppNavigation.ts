import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { AppRouteParams } from '../types/navigation';

export function useAppNavigation(): NavigationProp<AppRouteParams> {
  return useNavigation<NavigationProp<AppRouteParams>>();
}
