import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootParams } from '@/constants/routes';

export function useAppNavigation(): NativeStackNavigationProp<RootParams> {
  return useNavigation();
}
