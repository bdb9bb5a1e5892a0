import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 300;

const styles = StyleSheet.create({
  // On Android, gestures pass through a view that has no background.
  guard: { backgroundColor: 'rgba(0, 0, 0, 0.01)' },
});

/**
 * Covers its parent briefly after it mounts, so that the second tap of a double
 * tap does not reach what the first one revealed. Change its key to repeat that.
 */
export const DoubleTapGuard = (): ReactNode => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View style={[StyleSheet.absoluteFill, styles.guard]} />;
};
