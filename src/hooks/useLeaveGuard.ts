import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `hasChanges`, the screen closes only after `confirmLeave` resolves to
 * true. Call the returned function to skip the question, as after a save.
 */
export const useLeaveGuard = (
  hasChanges: boolean,
  confirmLeave: () => Promise<boolean | undefined>,
): (() => void) => {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveIfConfirmed = async (): Promise<void> => {
      if (isDisabled.current || (await confirmLeave())) {
        navigation.dispatch(data.action);
      }
    };
    void leaveIfConfirmed();
  });

  return () => {
    isDisabled.current = true;
  };
};
