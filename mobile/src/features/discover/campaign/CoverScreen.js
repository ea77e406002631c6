import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CampaignCover,
  Footer,
  IconButton,
  MAX_CHROME_FONT_SCALE,
  navigateBack,
  OfflineBanner,
  Row,
  Text,
  useRefreshProps,
} from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';

const COVER_HEIGHT = 240;
const BAR_HEIGHT = 60;
const STATUS_BAR_SCRIM = ['rgba(0, 0, 0, 0.5)', 'rgba(0, 0, 0, 0)'];

/**
 * A screen that starts with the campaign's cover. Its top bar floats over the cover and turns solid
 * once the content scrolls beneath it. `renderActions` receives the matching button variant.
 */
export function CoverScreen({ campaign, renderActions, footer, onRefresh, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const refreshProps = useRefreshProps(onRefresh);
  const [isBarSolid, setIsBarSolid] = useState(false);
  const buttonVariant = isBarSolid ? 'plain' : 'overlay';

  function handleScroll({ nativeEvent }) {
    setIsBarSolid(nativeEvent.contentOffset.y > COVER_HEIGHT - BAR_HEIGHT - radius.sheet);
  }

  return (
    <View style={styles.screen}>
      {isFocused && !isBarSolid && <StatusBar style="light" />}
      <Row
        style={[
          styles.bar,
          isBarSolid && styles.solidBar,
          { height: insets.top + BAR_HEIGHT, paddingTop: insets.top },
        ]}
      >
        <IconButton
          icon="chevron-left"
          label="Back"
          size={28}
          variant={buttonVariant}
          onPress={navigateBack}
        />
        <Text
          aria-hidden
          variant="cardTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.barTitle}
        >
          {isBarSolid ? campaign.title : ''}
        </Text>
        {renderActions(buttonVariant)}
      </Row>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={handleScroll}
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={insets.top} />}
      >
        <CampaignCover
          cover={campaign.cover}
          services={campaign.services}
          thumbnail={false}
          style={{ height: insets.top + COVER_HEIGHT }}
        >
          {/* Keeps the light status bar readable over a bright picture. */}
          <LinearGradient colors={STATUS_BAR_SCRIM} style={{ height: insets.top * 2 }} />
        </CampaignCover>
        <View style={styles.panel}>
          <OfflineBanner />
          <View style={styles.content}>{children}</View>
        </View>
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  solidBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  barTitle: { flex: 1, pointerEvents: 'none' },
  panel: {
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  content: { gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xl },
}));
