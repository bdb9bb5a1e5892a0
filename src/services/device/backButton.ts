import { BackHandler } from 'react-native';

import type { BackButton } from '@/services/types';

export const deviceBackButton: BackButton = {
  interceptPresses: handler => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handler();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
