import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import DoubleTapGuard from './components/ui/DoubleTapGuard';
import MessageScreen from './components/ui/MessageScreen';
import { ToastContextProvider } from './components/ui/Toast';
import { t } from './i18n';
import PrivacyGate from './navigation/PrivacyGate';
import Routes from './navigation/Routes';
import { appLock } from './services/appLock';
import { watchPdfs } from './services/temporaryPdfs';
import { createStore } from './store/createStore';
import { StoreContext } from './store/hooks';
import { isLockEnabled } from './store/selectors';
import { colors, fontFiles } from './theme';

async function start() {
  // The system's font will do if the app's own fail to load.
  const fonts = loadAsync({ ...fontFiles, ...Ionicons.font }).catch(() => {});
  const [store] = await Promise.all([createStore(), fonts]);
  appLock.start(() => isLockEnabled(store.getState()));
  return store;
}

/** Shown when a screen throws. The error itself is not, since it could quote a record. */
function ErrorScreen({ resetErrorBoundary }) {
  return (
    <MessageScreen
      icon="refresh-outline"
      title={t('crash.title')}
      body={t('crash.body')}
      action={{ testID: 'recover', label: t('crash.retry'), onPress: () => resetErrorBoundary() }}
    />
  );
}

export default function App() {
  const [store, setStore] = useState(null);
  useEffect(() => void start().then(setStore), []);
  useEffect(() => watchPdfs(), []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') store?.actions.checkBackups();
    });
    return () => subscription.remove();
  }, [store]);
  if (!store) return null;

  // The whole app shrinks above the keyboard, so screens and sheets need no handling of their own.
  return (
    <GestureHandlerRootView style={styles.fill} onLayout={() => hide()}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreContext value={store}>
          <StatusBar style="dark" />
          <DoubleTapGuard>
            <PrivacyGate>
              <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {/* Measured again in here, so that the keyboard replaces the bottom inset. */}
                <SafeAreaProvider>
                  <ToastContextProvider>
                    <ErrorBoundary FallbackComponent={ErrorScreen}>
                      <Routes />
                    </ErrorBoundary>
                  </ToastContextProvider>
                </SafeAreaProvider>
              </KeyboardAvoidingView>
            </PrivacyGate>
          </DoubleTapGuard>
        </StoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
});
