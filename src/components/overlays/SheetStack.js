import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const SheetStackContext = createContext(null);

/** TalkBack ignores `aria-modal`, so on Android a layer hides itself while a sheet covers it. */
export function SheetStackLayer({ isCovered, ...viewProps }) {
  return (
    <View
      // Flattening would re-parent the native children on each change of `aria-hidden`.
      collapsable={false}
      aria-hidden={isCovered && Platform.OS === 'android'}
      {...viewProps}
    />
  );
}

/** Renders the open sheets over `children`, in the order in which they opened. */
export function SheetStack({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <BottomSheetModalProvider>
        <SheetStackLayer isCovered={sheetIds.length > 0} style={styles.screens}>
          {children}
        </SheetStackLayer>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Keeps the calling sheet in the stack while it is mounted. */
export function useSheetStackEntry() {
  const { sheetIds, setSheetIds } = useContext(SheetStackContext);
  const sheetId = useId();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
