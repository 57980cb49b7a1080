import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { nativeAdapters } from './services/nativeAdapters';
import { resolveApiUrl } from './utils/apiUrl';

const apiUrl = resolveApiUrl({
  configuredUrl: Constants.expoConfig.extra.apiUrl,
  metroHost: Constants.expoConfig.hostUri,
  isDevelopment: __DEV__,
});

SplashScreen.preventAutoHideAsync();

registerRootComponent(function PhoneApp() {
  return <App adapters={nativeAdapters} apiUrl={apiUrl} />;
});
