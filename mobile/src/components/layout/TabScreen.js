import { createContext, use } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../theme';
import { Row } from '../base/Flex';
import { Text } from '../base/Text';
import { OfflineBanner } from './OfflineBanner';

/** The longest title still fits beside two buttons at 320 pt. */
const MAX_TITLE_FONT_SCALE = 1.15;

/** An element that every tab header shows after its own actions. */
export const HeaderAccessoryContext = createContext(null);

/**
 * The frame of a tab: large title, `actions` and Offline banner. Children fill the rest without
 * margins, as a list needs; `scroll` puts them in a padded scroll view instead.
 */
export function TabScreen({ title, actions, offlineMessage, scroll = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const accessory = use(HeaderAccessoryContext);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row style={styles.header}>
        <Text
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
        {accessory}
      </Row>
      <OfflineBanner message={offlineMessage} style={styles.banner} />
      {scroll ? (
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { flex: 1 },
  banner: { marginBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xs },
}));
