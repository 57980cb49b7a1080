import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../context/AdaptersContext';
import { TextInputContext } from '../../context/TextInputContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import { useSheetRegistration } from './SheetProvider';

// By default a screen reader stops at each of the library's views and calls it "Bottom Sheet", and
// on iOS the container hides the controls inside it.
const DECORATIVE_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

function Backdrop({ style, ...backdropProps }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      {...DECORATIVE_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      style={[style, styles.backdrop]}
    />
  );
}

/** A modal bottom sheet sized to its content. `children` are mounted only while it is shown. */
export default function Sheet({
  isOpen,
  onClose,
  title,
  accessibilityLabel = title,
  isContentDraggable = true,
  children,
}) {
  const navigation = useNavigation();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const { SheetTextInput } = useAdapters();
  useSheetRegistration(isOpen);
  useAnnouncement(isOpen ? accessibilityLabel : null);

  const requestClose = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) return undefined;
    // A sheet renders above the navigator, so it would otherwise cover the next screen.
    const removeBlurListener = navigation.addListener('blur', () => requestClose());
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      removeBlurListener();
      backSubscription.remove();
    };
  }, [isOpen, navigation]);

  useEffect(() => {
    if (!isOpen) return undefined;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    isPresentedRef.current = true;
    return () => {
      Keyboard.dismiss();
      // Dismissing a modal that a swipe has already dismissed keeps it from opening again.
      if (isPresentedRef.current) modal.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  // The library also reports the end of a dismissal that `isOpen` requested.
  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      {...DECORATIVE_PROPS}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      topInset={insets.top + SPACING.sm}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={accessibilityLabel}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
        >
          {title && (
            <View style={styles.header}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                variant="tinted"
                accessibilityLabel="Close"
                onPress={onClose}
              />
            </View>
          )}
          <TextInputContext value={{ Input: SheetTextInput }}>{children}</TextInputContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.navy },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    margin: 10,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.disabled,
  },
  content: { gap: SPACING.section, paddingHorizontal: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, fontSize: 22, lineHeight: 28 },
});
