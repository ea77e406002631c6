import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { Row } from '../base/Flex';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { FieldScrollContext, useFieldScrolling } from '../layout/fieldScrolling';
import { Footer } from '../layout/Footer';
import { useKeyboardHeight } from '../layout/useKeyboardHeight';

// The handle, and a strip of the screen behind the sheet.
const TOP_CLEARANCE = 48;

function Content({
  title,
  footer,
  fullHeight = false,
  heightLimit = Infinity,
  padded = true,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const { scrollRef, contentRef, scroller } = useFieldScrolling();

  const maxHeight = Math.min(
    windowHeight - insets.top - TOP_CLEARANCE,
    heightLimit + insets.bottom,
  );
  // A footer already includes the bottom inset.
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) - (footer ? insets.bottom : 0);

  return (
    <View
      role="dialog"
      aria-label={title}
      style={{ maxHeight, height: fullHeight ? maxHeight : undefined, paddingBottom }}
    >
      <Row style={styles.header}>
        <Text variant="section" numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          variant="plain"
          size={24}
          onPress={() => onClose()}
        />
      </Row>
      {fullHeight ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          onLayout={keyboardHeight > 0 ? scroller.scrollToFocusedField : undefined}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, padded && styles.padded]}
          >
            <FieldScrollContext value={scroller}>{children}</FieldScrollContext>
          </View>
        </ScrollView>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

/** Keeps its last props while the sheet slides out, so the owner may clear them on close. */
export const SheetContent = memo(Content, (_, nextProps) => !nextProps.isOpen);

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs },
  fill: { flex: 1 },
  content: { paddingBottom: spacing.lg },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
