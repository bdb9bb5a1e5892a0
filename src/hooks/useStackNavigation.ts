import { useNavigation } from '@react-navigation/native';

import type { StackNavigation } from '@/types/navigation';

export const useStackNavigation = (): StackNavigation =>
  useNavigation<StackNavigation>();
