import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext(null);

/** Hides `children` from VoiceOver and TalkBack while a sheet covers them. */
export function CoveredScreens({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      <SetSheetCountContext value={setSheetCount}>{children}</SetSheetCountContext>
    </View>
  );
}

/** Marks the screens as covered while `isOpen`. A sheet inside a sheet has nothing to mark. */
export function useCoverScreens(isOpen) {
  const setSheetCount = use(SetSheetCountContext);
  useEffect(() => {
    if (!isOpen || !setSheetCount) return undefined;
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [isOpen, setSheetCount]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
