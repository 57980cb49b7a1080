import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext(null);

/** Renders each open Sheet over `children`, and hides `children` from screen readers meanwhile. */
export default function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent every native screen when aria-hidden changes. */}
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

export function useSheetRegistration(isOpen) {
  const setOpenSheetCount = use(SetOpenSheetCountContext);

  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
