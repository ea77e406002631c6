import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useOverlayLayer } from './OverlayStack';
import { ScreenPortal } from './ScreenPortal';
import { useAndroidBack } from './useAndroidBack';

/** Covers its screen while mounted. Android Back and VoiceOver's escape call `onClose`. */
export function FullScreenOverlay({ label, onClose, style, children }) {
  const isFocused = useIsFocused();
  const layerProps = useOverlayLayer(isFocused);
  useAndroidBack(isFocused, onClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (!isFocused) return null;
  return (
    <ScreenPortal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, style]}
        {...layerProps}
      >
        {children}
      </View>
    </ScreenPortal>
  );
}
