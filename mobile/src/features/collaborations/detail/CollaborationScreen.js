import { router } from 'expo-router';
import { useState } from 'react';

import { useAccount } from '../../../auth';
import {
  ActionMenu,
  Button,
  CampaignTerms,
  Column,
  Divider,
  IconButton,
  Section,
  StackScreen,
} from '../../../components';
import { startConversation } from '../../chat';
import { useMarkTargetRead } from '../../notifications';
import { createReportAction } from '../../safety';
import { CollaborationLoader } from '../CollaborationLoader';
import { ContentLinks } from '../content/ContentLinks';
import { getOtherParty } from '../parties';
import { ActionButtons } from './ActionButtons';
import { BriefAndPlan } from './BriefAndPlan';
import { CancelSheet } from './CancelSheet';
import { CollaborationHeader } from './CollaborationHeader';
import { ProposalCard } from './ProposalCard';
import { StatusCard } from './StatusCard';
import { Timeline } from './Timeline';
import { useActions } from './useActions';

const TITLE = 'Collaboration';
const FOOTER_ACTION_COUNT = 2;

function listPartyMenuItems({ role, id, isDeleted }) {
  if (isDeleted) return [];
  return [
    {
      label: `View ${role}`,
      icon: role === 'brand' ? 'storefront-outline' : 'account-outline',
      onPress: () => router.push(`/${role}/${id}`),
    },
    createReportAction(role, id),
  ];
}

function CollaborationDetail({ collaboration, onRefresh }) {
  const { id, state, turn, terms, allowedActions, briefVersions, postUrls } = collaboration;
  const { role } = useAccount();
  const otherParty = getOtherParty(collaboration, role);
  const actions = useActions(collaboration, otherParty.name);
  const [isCancelling, setIsCancelling] = useState(false);
  useMarkTargetRead(id);
  const hasBrief = briefVersions.length > 0;

  const menuItems = [
    ...actions
      .slice(FOOTER_ACTION_COUNT)
      .map((action) => ({ ...action, requiresConnection: true })),
    ...listPartyMenuItems(otherParty),
    allowedActions.includes('cancel') && {
      label: 'Cancel collaboration',
      icon: 'close-circle-outline',
      destructive: true,
      requiresConnection: true,
      onPress: () => setIsCancelling(true),
    },
  ].filter(Boolean);
  const footer = actions.length > 0 && (
    <ActionButtons
      actions={actions.slice(0, FOOTER_ACTION_COUNT)}
      isOwnTurn={turn === role}
      acceptRestriction={collaboration.acceptRestriction}
    />
  );
  const openChat = () =>
    startConversation({ collaborationId: id, [`${otherParty.role}Id`]: otherParty.id });
  const chatButton = !otherParty.isDeleted && (
    <Button label="Open chat" icon="chat-outline" variant="secondary" onPress={openChat} />
  );
  const headerActions = (
    <>
      {!otherParty.isDeleted && (
        <IconButton
          icon="chat-outline"
          label={`Chat with ${otherParty.name}`}
          variant="plain"
          onPress={openChat}
        />
      )}
      {menuItems.length > 0 && <ActionMenu title={otherParty.name} actions={menuItems} />}
    </>
  );

  return (
    <StackScreen title={TITLE} actions={headerActions} footer={footer} onRefresh={onRefresh}>
      <Column gap="md">
        <CollaborationHeader collaboration={collaboration} otherName={otherParty.name} />
        <StatusCard collaboration={collaboration} role={role} />
        {!hasBrief && <ProposalCard collaboration={collaboration} role={role} />}
      </Column>
      {(state === 'approved' || postUrls.length > 0) && (
        <Section title="Content">
          <ContentLinks collaboration={collaboration} />
        </Section>
      )}
      {hasBrief && <BriefAndPlan collaboration={collaboration} />}
      {hasBrief && chatButton}
      <CampaignTerms terms={terms} audience={role === 'creator' ? 'creator' : 'other'} />
      {!hasBrief && chatButton}
      <Divider />
      <Timeline collaboration={collaboration} role={role} />
      {hasBrief && <ProposalCard collaboration={collaboration} role={role} />}
      <CancelSheet
        collaborationId={id}
        otherName={otherParty.name}
        visible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </StackScreen>
  );
}

export function CollaborationScreen() {
  return (
    <CollaborationLoader title={TITLE}>
      {(collaboration, refetch) => (
        <CollaborationDetail collaboration={collaboration} onRefresh={refetch} />
      )}
    </CollaborationLoader>
  );
}
