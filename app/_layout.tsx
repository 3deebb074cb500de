import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppStack } from '@/components/navigation/AppStack';
import { AuthProvider, useAuth } from '@/contexts/AuthContext';
import { ClockProvider } from '@/contexts/ClockContext';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useStartupState } from '@/hooks/useStartupState';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

void SplashScreen.preventAutoHideAsync();

const RootStack = () => {
  const { isSignedIn } = useAuth();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <AppStack>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </AppStack>
  );
};

export default function RootLayout() {
  const startupState = useStartupState();

  return (
    startupState && (
      <KeyboardProvider>
        <PreferencesProvider initialPreferences={startupState.preferences}>
          <ClockProvider>
            <AuthProvider
              initialState={startupState.authState}
              offlineCache={startupState.offlineCache}
            >
              <ToastProvider>
                <RootStack />
              </ToastProvider>
            </AuthProvider>
          </ClockProvider>
        </PreferencesProvider>
      </KeyboardProvider>
    )
  );
}
