import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../../auth';
import { ActionMenu, Column, StackHeader, Text, Touchable } from '../../../components';
import { formatBrandDetails, formatCreatorDetails } from '../../../lib';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { createBlockAction, createReportAction } from '../../safety';
import { useChatState } from '../ChatContext';
import { selectIsPeerTyping } from '../engine';
import { PeerAvatar } from '../PeerAvatar';

function describePeer({ isDeleted, brandType, city, country }) {
  if (isDeleted) return null;
  return brandType
    ? formatBrandDetails({ type: brandType, city, country })
    : formatCreatorDetails({ homeCountry: country });
}

function PeerTitle({ conversation: { id, peer }, onPress }) {
  const isPeerTyping = useChatState((state) => selectIsPeerTyping(state, id));
  const subtitle = isPeerTyping ? 'typing…' : describePeer(peer);
  return (
    <Touchable disabled={peer.isDeleted} onPress={onPress} style={styles.title}>
      <PeerAvatar peer={peer} size={40} />
      <Column flex={1}>
        <Text variant="cardTitle" numberOfLines={1}>
          {peer.name}
        </Text>
        {subtitle && (
          <Text
            variant="caption"
            color={isPeerTyping ? 'accentText' : 'onSurfaceVariant'}
            numberOfLines={1}
            aria-live="polite"
          >
            {subtitle}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

export function ConversationHeader({ conversation }) {
  const { role } = useAccount();
  if (!conversation) return <StackHeader title="Conversation" />;

  const { id, peer, brandId, creatorId, sendRestriction } = conversation;
  const [targetType, targetId] = role === 'creator' ? ['brand', brandId] : ['creator', creatorId];
  const openProfile = () => router.push(`/${targetType}/${targetId}`);

  const peerActions = [
    {
      label: `View ${targetType}`,
      icon: targetType === 'brand' ? 'storefront-outline' : 'account-outline',
      onPress: openProfile,
    },
    createReportAction(targetType, targetId),
    sendRestriction !== 'blocked_by_you' && createBlockAction(targetType, peer),
  ];
  const actions = [
    {
      label: 'Photos and files',
      icon: 'image-multiple-outline',
      onPress: () => router.push(`/conversation/${id}/files`),
    },
    ...(peer.isDeleted ? [] : peerActions),
  ];

  return (
    <StackHeader
      title={<PeerTitle conversation={conversation} onPress={openProfile} />}
      actions={<ActionMenu title={peer.name} actions={actions} />}
    />
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
