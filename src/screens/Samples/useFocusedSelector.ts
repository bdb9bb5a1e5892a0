import { useIsFocused } from '@react-navigation/native';

import type { RootState } from '@/store/createAppStore';
import { useAppSelector } from '@/store/hooks';

/**
 * `useAppSelector` that keeps its value while another screen is on top, so that
 * saving a count does not also render the list.
 */
export const useFocusedSelector = <T>(selector: (state: RootState) => T): T => {
  const isFocused = useIsFocused();
  return useAppSelector(
    selector,
    (previous, next) => !isFocused || previous === next,
  );
};
