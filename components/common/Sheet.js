import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../context/AdaptersContext';
import { TextInputContext } from '../../context/TextInputContext';
import { COLORS, RADII, SPACING } from '../../styles/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

function Backdrop({ style, ...backdropProps }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      style={[style, styles.backdrop]}
    />
  );
}

/** A modal bottom sheet sized to its content. `children` are mounted only while it is shown. */
export default function Sheet({ isOpen, onClose, title, isContentDraggable = true, children }) {
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const { SheetTextInput } = useAdapters();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return undefined;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    isPresentedRef.current = true;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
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
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      topInset={insets.top + SPACING.sm}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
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
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  handle: { width: 40, height: 5, backgroundColor: COLORS.disabled },
  content: { gap: SPACING.section, paddingHorizontal: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, fontSize: 22, lineHeight: 28 },
});
