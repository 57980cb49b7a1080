import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import BackgroundQueries from '../components/BackgroundQueries';
import OfflineAnnouncement from '../components/common/OfflineAnnouncement';
import SheetProvider from '../components/common/SheetProvider';
import PushListener from '../components/inbox/PushListener';
import { ROUTES } from '../constants/routes';
import { DocumentUploadProvider } from '../context/DocumentUploadContext';
import { EnrolmentDraftProvider } from '../context/EnrolmentDraftContext';
import { useSession } from '../context/SessionContext';
import SignInCodeScreen from '../screens/signIn/SignInCodeScreen';
import SignInEmailScreen from '../screens/signIn/SignInEmailScreen';
import WelcomeScreen from '../screens/signIn/WelcomeScreen';
import { COLORS } from '../styles/tokens';
import MainTabs from './MainTabs';
import { rootNavigation } from './rootNavigation';
import { STACK_SCREENS } from './stackScreens';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary, background: COLORS.page },
};
const SCREEN_OPTIONS = { headerShown: false };
const NEW_CLIENT_STATE = { routes: [{ name: ROUTES.TABS }, { name: ROUTES.ENROLMENT }] };

function SignedOutStack() {
  return (
    <SheetProvider>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTES.WELCOME} component={WelcomeScreen} />
        <Stack.Screen name={ROUTES.SIGN_IN_EMAIL} component={SignInEmailScreen} />
        <Stack.Screen name={ROUTES.SIGN_IN_CODE} component={SignInCodeScreen} />
      </Stack.Navigator>
    </SheetProvider>
  );
}

// A sheet renders at SheetProvider, so every context that it reads must be above that.
function SignedInStack() {
  return (
    <EnrolmentDraftProvider>
      <DocumentUploadProvider>
        <SheetProvider>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name={ROUTES.TABS} component={MainTabs} />
            {Object.entries(STACK_SCREENS).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
          <BackgroundQueries />
          <PushListener />
        </SheetProvider>
      </DocumentUploadProvider>
    </EnrolmentDraftProvider>
  );
}

export default function AppNavigator() {
  const { session } = useSession();

  return (
    <NavigationContainer
      key={session?.clientId ?? 'signed-out'}
      ref={rootNavigation}
      theme={THEME}
      initialState={session?.isNewClient ? NEW_CLIENT_STATE : undefined}
      onReady={SplashScreen.hide}
    >
      {session ? <SignedInStack /> : <SignedOutStack />}
      <OfflineAnnouncement />
    </NavigationContainer>
  );
}
