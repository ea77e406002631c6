import { useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../theme';
import { Row } from '../base/Flex';
import { MAX_CHROME_FONT_SCALE, MaxFontScaleContext } from '../base/fontScale';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { FieldScrollContext, useFieldScrolling } from './fieldScrolling';
import { Footer } from './Footer';
import { navigateBack } from './navigateBack';
import { OfflineBanner } from './OfflineBanner';
import { useRefreshProps } from './useRefreshProps';

/** `title` is a string or an element. `onBack={null}` hides the back button. */
export function StackHeader({ title, actions, onBack = navigateBack }) {
  const styles = useStyles();
  return (
    <MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>
      <Row gap="xs" style={[styles.header, !onBack && styles.headerWithoutBack]}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label="Back"
            variant="plain"
            size={30}
            onPress={() => onBack()}
          />
        )}
        <View style={styles.fill}>
          {typeof title === 'string' && title ? (
            <Text variant="cardTitle" role="heading" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title || null
          )}
        </View>
        {actions}
      </Row>
    </MaxFontScaleContext>
  );
}

/**
 * The frame of a pushed screen: header, Offline banner, keyboard-aware scrolling, and a `footer`
 * above the safe area and the keyboard. With `scroll={false}` children fill it without margins.
 * `onRefresh` returns a promise and enables pull-to-refresh.
 */
export function StackScreen({
  title,
  actions,
  onBack,
  footer,
  offlineMessage,
  scroll = true,
  onRefresh,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scrollRef, contentRef, scroller } = useFieldScrolling();
  const refreshProps = useRefreshProps(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StackHeader title={title} actions={actions} onBack={onBack} />
      <OfflineBanner message={offlineMessage} style={styles.banner} />
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, { paddingBottom: bottomInset }]}
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        >
          <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
            <FieldScrollContext value={scroller}>{children}</FieldScrollContext>
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 56, paddingLeft: spacing.xs, paddingRight: spacing.sm },
  headerWithoutBack: { paddingLeft: spacing.lg },
  banner: { marginBottom: spacing.sm },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
}));
