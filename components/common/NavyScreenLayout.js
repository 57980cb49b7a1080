import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../styles/tokens';
import EntranceView from './EntranceView';
import FocusedStatusBar from './FocusedStatusBar';
import NavyGradient from './NavyGradient';
import OfflineBanner from './OfflineBanner';

/** The frame of a full navy screen. `background` is drawn behind the scrolling content. */
export default function NavyScreenLayout({ background, children }) {
  const insets = useSafeAreaInsets();

  return (
    <NavyGradient style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar style="light" />
      {background}
      <OfflineBanner />
      <ScrollView contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}>
        <EntranceView style={styles.content}>{children}</EntranceView>
      </ScrollView>
    </NavyGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.gutter },
});
