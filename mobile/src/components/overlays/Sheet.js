import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createStyles, radius } from '../../theme';
import { useOverlayLayer } from './OverlayStack';
import { ScreenPortal } from './ScreenPortal';
import { SheetContent } from './SheetContent';
import { useAndroidBack } from './useAndroidBack';

const ANIMATION = { duration: 250 };

function SheetBackground() {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function MountedSheet({ isOpen, onClose, initialFocusRef, ...contentProps }) {
  const styles = useStyles();
  const layerProps = useOverlayLayer(isOpen);
  const sheetRef = useRef(null);
  const [swipeCount, setSwipeCount] = useState(0);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1]),
  }));

  // Also runs after a swipe down, to reopen a sheet whose owner kept it visible.
  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen, swipeCount]);

  useAndroidBack(isOpen, onClose);

  function handleSwipeClose() {
    if (!isOpen) return;
    onClose();
    setSwipeCount((count) => count + 1);
  }

  return (
    <View
      // A flattened view receives no escape gesture, and its children would be remounted on closing.
      collapsable={false}
      {...(isOpen ? layerProps : { 'aria-hidden': true })}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => onClose()} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={false}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={(index) => index === 0 && initialFocusRef?.current?.focus()}
        onClose={handleSwipeClose}
      >
        <BottomSheetView>
          <SheetContent isOpen={isOpen} onClose={onClose} {...contentProps} />
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

/**
 * A bottom sheet sized to its content, with a `title`, scrolling children and a `footer` above the
 * keyboard. Children mount when it opens. It stays hidden while another screen covers its own.
 *
 * @param {object} props
 * @param {() => void} props.onClose Called for the cross, the backdrop, a swipe and Android Back.
 * @param {boolean} [props.fullHeight] Fills the screen; children do their own scrolling.
 * @param {number} [props.heightLimit] The greatest height on a tall screen.
 * @param {object} [props.initialFocusRef] An input to focus once the sheet has slid in.
 * @param {boolean} [props.padded] Pass false for full-width rows.
 */
export function Sheet({ visible, ...props }) {
  const isOpen = useIsFocused() && Boolean(visible);
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    Keyboard.dismiss();
    if (isOpen) return undefined;
    const timer = setTimeout(() => setIsMounted(false), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <ScreenPortal>
      <MountedSheet isOpen={isOpen} {...props} />
    </ScreenPortal>
  );
}

const useStyles = createStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  handle: { height: 24, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 36, height: 4, borderRadius: radius.full, backgroundColor: colors.outline },
}));
