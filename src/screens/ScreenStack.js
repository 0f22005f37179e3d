import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useApp } from '../common/AppContext';
import { useDismissSheet } from '../common/components/SheetProvider';
import { useShowToast } from '../common/components/Toast';
import { layoutStyles, useColors } from '../common/theme';
import { CatalogueScreen } from './catalogue/CatalogueScreen';
import { ColumnsScreen } from './columns/ColumnsScreen';
import { DuplicateSearchScreen } from './duplicateSearch/DuplicateSearchScreen';
import { ExportScreen } from './export/ExportScreen';
import { HomeScreen } from './home/HomeScreen';
import { NewCatalogueScreen } from './newCatalogue/NewCatalogueScreen';
import { RowEditorScreen } from './rowEditor/RowEditorScreen';
import { ScanningScreen } from './scanning/ScanningScreen';
import { LicensesScreen } from './settings/LicensesScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SummaryScreen } from './summary/SummaryScreen';
import { VerificationScreen } from './verification/VerificationScreen';

const Stack = createStackNavigator();

// These screens can hold running work or unsaved text, which a drop must not discard.
const BUSY_ROUTE_NAMES = [
  'Scanning',
  'RowEditor',
  'Export',
  'DuplicateSearch',
  'Verification',
];

function useDroppedFiles(navigationRef) {
  const { services, strings } = useApp();
  const showToast = useShowToast();
  const dismissSheet = useDismissSheet();
  useEffect(
    () =>
      services.dropSource.addDropListener(source => {
        if (BUSY_ROUTE_NAMES.includes(navigationRef.getCurrentRoute()?.name)) {
          showToast({
            tone: 'info',
            message: strings.newCatalogue.dropRefused,
          });
          return;
        }
        dismissSheet();
        const [homeRoute] = navigationRef.getRootState().routes;
        navigationRef.reset({
          index: 1,
          routes: [
            homeRoute,
            { name: 'NewCatalogue', params: { source, isDropped: true } },
          ],
        });
      }),
    [services, strings, navigationRef, showToast, dismissSheet],
  );
}

export function ScreenStack() {
  const navigationRef = useNavigationContainerRef();
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  useDroppedFiles(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: layoutStyles.fill,
          ...(isMotionReduced && { animation: 'fade' }),
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="NewCatalogue" component={NewCatalogueScreen} />
        <Stack.Screen name="Scanning" component={ScanningScreen} />
        <Stack.Screen name="Catalogue" component={CatalogueScreen} />
        <Stack.Screen name="RowEditor" component={RowEditorScreen} />
        <Stack.Screen name="Columns" component={ColumnsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen
          name="DuplicateSearch"
          component={DuplicateSearchScreen}
        />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Verification" component={VerificationScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
