import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppProvider } from './common/AppContext';
import { CatalogueViewProvider } from './common/CatalogueViewContext';
import { ErrorBoundary } from './common/components/ErrorBoundary';
import { SheetProvider } from './common/components/SheetProvider';
import { ToastProvider } from './common/components/Toast';
import { MaterialThemeProvider } from './common/MaterialThemeProvider';
import { layoutStyles, useColors, useIsDark } from './common/theme';
import { ScreenStack } from './screens/ScreenStack';

function SystemBars({ systemUi }) {
  const { surface } = useColors();
  const isDark = useIsDark();
  useEffect(() => {
    systemUi.setNavigationBarColor(surface, isDark);
  }, [systemUi, surface, isDark]);
  return <StatusBar barStyle="light-content" />;
}

/** `services` holds every device capability; docs/architecture.md lists them. */
export function App({ services }) {
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SystemBars systemUi={services.systemUi} />
        <MaterialThemeProvider>
          <AppProvider services={services}>
            <ErrorBoundary>
              <CatalogueViewProvider>
                <ToastProvider>
                  <SheetProvider>
                    <ScreenStack />
                  </SheetProvider>
                </ToastProvider>
              </CatalogueViewProvider>
            </ErrorBoundary>
          </AppProvider>
        </MaterialThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
