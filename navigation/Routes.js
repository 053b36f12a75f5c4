import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import CalculatorScreen from '../screens/calculator/CalculatorScreen';
import PatientDetailScreen from '../screens/patientDetail/PatientDetailScreen';
import PatientFormScreen from '../screens/patientForm/PatientFormScreen';
import PatientListScreen from '../screens/patientList/PatientListScreen';
import PdfPreviewScreen from '../screens/pdf/PdfPreviewScreen';
import FamilyQrScreen from '../screens/qr/FamilyQrScreen';
import ClearOutScreen from '../screens/settings/ClearOutScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SetupScreen from '../screens/setup/SetupScreen';
import { useStoreSelector } from '../store/hooks';
import { colors } from '../theme';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

// Routes carry random ids only. Nothing is linked to the URL or the page title, and no screen is
// presented as a native modal, which would rise above the lock.
export default function Routes() {
  // Setup cannot be stored while saving is off, so the list and its notice come first.
  const needsSetup = useStoreSelector(
    ({ settings, damage }) => !settings.setupDone && damage.length === 0,
  );
  const screenOptions = {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'slide_from_right',
    // Otherwise iOS 26 takes a drag on the chart for a swipe back.
    fullScreenGestureEnabled: false,
  };
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions}>
        {needsSetup ? (
          <Stack.Screen name="Setup" component={SetupScreen} />
        ) : (
          <>
            <Stack.Screen name="PatientList" component={PatientListScreen} />
            <Stack.Screen name="PatientForm" component={PatientFormScreen} />
            <Stack.Screen name="Patient" component={PatientDetailScreen} />
            <Stack.Screen name="Calculator" component={CalculatorScreen} />
            <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
            <Stack.Screen name="FamilyQr" component={FamilyQrScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ClearOut" component={ClearOutScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
