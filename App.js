import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppErrorBoundary from './components/common/AppErrorBoundary';
import ToastHost from './components/common/ToastHost';
import { AdaptersContext } from './context/AdaptersContext';
import { ServerDataProvider } from './context/ServerDataProvider';
import { SessionProvider } from './context/SessionContext';
import AppNavigator from './navigation/AppNavigator';
import { FONT_FILES } from './styles/fontFiles';

export default function App({ adapters, apiUrl }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <AppErrorBoundary>
              <ServerDataProvider apiUrl={apiUrl}>
                <SessionProvider>
                  <AppNavigator />
                </SessionProvider>
              </ServerDataProvider>
            </AppErrorBoundary>
          </AdaptersContext>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
