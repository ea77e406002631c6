import { createContext, use, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** The ids of the open sheets and dialogs, topmost last. */
const OverlayIdsContext = createContext([]);
const SetOverlayIdsContext = createContext(null);

export function OverlayStackProvider({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <OverlayIdsContext value={overlayIds}>{children}</OverlayIdsContext>
    </SetOverlayIdsContext>
  );
}

function getCoveredProps(isCovered) {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/**
 * Keeps an overlay on the stack while `isOpen`. Returns the view props that hide it from VoiceOver
 * and TalkBack while a later overlay covers it.
 */
export function useOverlayLayer(isOpen) {
  const id = useId();
  const overlayIds = use(OverlayIdsContext);
  const setOverlayIds = use(SetOverlayIdsContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, isOpen, setOverlayIds]);
  return getCoveredProps(overlayIds.slice(0, -1).includes(id));
}

/** Hides `children` from VoiceOver and TalkBack while any overlay is open. */
export function ScreenLayer({ children }) {
  const isCovered = use(OverlayIdsContext).length > 0;
  return (
    <View collapsable={false} style={styles.fill} {...getCoveredProps(isCovered)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
