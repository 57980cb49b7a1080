import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { COLORS, SPACING } from '../../styles/tokens';
import EntranceView from './EntranceView';
import FocusedStatusBar from './FocusedStatusBar';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

// Keeps the focused field's lower edge and its error message clear of the footer.
const FOCUSED_FIELD_CLEARANCE = 56;

/**
 * The frame of a light screen: safe areas, Offline banner, header, content and a footer that
 * stays above the keyboard.
 *
 * @param {object} props
 * @param {string} [props.title] The title of the default header.
 * @param {import('react').ReactNode} [props.header] A ScreenHeader or TabHeader in its place.
 * @param {boolean} [props.isScrollable] False when `children` is a list that scrolls by itself.
 * @param {boolean} [props.isRefreshable] Adds pull to refresh.
 */
export default function ScreenLayout({
  title,
  header = <ScreenHeader title={title} />,
  footer,
  isScrollable = true,
  isRefreshable,
  children,
}) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar style="dark" />
      <OfflineBanner />
      {header}
      <EntranceView style={styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            refreshControl={isRefreshable ? <RefreshControl {...refreshProps} /> : undefined}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </EntranceView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View
            style={styles.footerContent}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.section,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
  },
  footer: { borderTopWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.surface },
  footerContent: { gap: 10, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
