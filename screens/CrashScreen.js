import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import MessageCard from '../components/common/MessageCard';
import { COLORS, SPACING } from '../styles/tokens';

export default function CrashScreen({ resetErrorBoundary }) {
  // After an error at launch, the splash screen would otherwise cover this one.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <View style={styles.screen}>
      <StatusBar style="dark" />
      <MessageCard
        icon="warning-outline"
        variant="danger"
        title="Something went wrong"
        message="Your account and your payments are safe. Reopen Pacewell to carry on."
        actionLabel="Reopen Pacewell"
        onAction={() => resetErrorBoundary()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.gutter,
    backgroundColor: COLORS.page,
  },
});
