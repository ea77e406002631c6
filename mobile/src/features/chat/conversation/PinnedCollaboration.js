import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  CampaignCover,
  CollaborationStateChip,
  MAX_CHROME_FONT_SCALE,
  MaxFontScaleContext,
  Text,
  Touchable,
} from '../../../components';
import { spacing } from '../../../theme';

export function PinnedCollaboration({ collaboration: { id, title, state, cover } }) {
  return (
    <Touchable
      accessibilityHint="Opens the collaboration"
      onPress={() => router.push(`/collaboration/${id}`)}
      style={styles.bar}
    >
      <CampaignCover cover={cover} size={40} />
      <MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>
        <Text variant="label" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <CollaborationStateChip state={state} />
      </MaxFontScaleContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
