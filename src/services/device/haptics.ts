import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '@/services/types';

const FEEDBACK_TYPES = {
  added: 'impactLight',
  removed: 'impactHeavy',
  refused: 'notificationError',
} as const;

export const deviceHaptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
