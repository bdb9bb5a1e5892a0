import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { DialogProvider } from '@/components/DialogProvider';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ThemeProvider } from '@/components/ThemeProvider';
import { WriteFailureBanner } from '@/components/WriteFailureBanner';
import { ServicesContext } from '@/hooks/useServices';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services/types';
import { createAppStore } from '@/store/createAppStore';
import { startApp } from '@/store/thunks/startup';

export const App = ({ services }: { services: Services }): ReactNode => {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    void store.dispatch(startApp());
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <WriteFailureBanner />
              {/* Measures the insets that remain below the banner. */}
              <SafeAreaProvider>
                <ErrorBoundary>
                  <DialogProvider>
                    <AppNavigator />
                  </DialogProvider>
                </ErrorBoundary>
              </SafeAreaProvider>
            </ThemeProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
