import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** While `isEnabled`, Android's back button calls `onPress` and stays here. */
export const useBackButton = (
  isEnabled: boolean,
  onPress: () => void,
): void => {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () =>
      isEnabled ? backButton.interceptPresses(() => handlePress()) : undefined,
    [backButton, isEnabled],
  );
};
