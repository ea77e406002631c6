import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useApiQuery } from '../../../api';
import { useAccount } from '../../../auth';
import {
  ActionMenu,
  Button,
  CampaignTerms,
  QueryScreen,
  QueryState,
  Row,
  Section,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../../components';
import { radius } from '../../../theme';
import { startConversation } from '../../chat';
import { createBlockAction, createReportAction } from '../../safety';
import { findCachedRecord } from '../cache';
import { SaveButton } from '../saved/SaveButton';
import { ApplyFooter } from './ApplyFooter';
import { ApplySheet } from './ApplySheet';
import { CampaignSummary } from './CampaignSummary';
import { CoverScreen } from './CoverScreen';

function CampaignSkeleton({ hasCover = false }) {
  return (
    <SkeletonGroup>
      {hasCover && <Skeleton height={200} borderRadius={radius.card} />}
      <Skeleton width="45%" height={22} />
      <Row>
        <Skeleton width="48%" height={96} borderRadius={radius.card} />
        <Skeleton width="48%" height={96} borderRadius={radius.card} />
      </Row>
      <Skeleton />
      <Skeleton width="70%" />
    </SkeletonGroup>
  );
}

function CreatorActions({ campaign, variant }) {
  const { brand } = campaign;
  const actions = [
    {
      label: `Message ${brand.name}`,
      icon: 'chat-outline',
      onPress: () => startConversation({ brandId: brand.id }),
    },
    createReportAction('campaign', campaign.id),
    createBlockAction('brand', { userId: brand.ownerUserId, name: brand.name }),
  ];
  return (
    <>
      <SaveButton targetType="campaign" target={campaign} name={campaign.title} variant={variant} />
      <ActionMenu title={campaign.title} actions={actions} variant={variant} />
    </>
  );
}

function CampaignDetail({ id }) {
  const account = useAccount();
  const queryClient = useQueryClient();
  const [isApplying, setIsApplying] = useState(false);
  // Slots fill without notice, so every visit refetches.
  const query = useApiQuery(
    '/campaigns/{campaign_id}',
    { path: { campaign_id: id } },
    { staleTime: 0 },
  );
  const campaign = query.data ?? findCachedRecord(queryClient, id);

  // A 404 means that the campaign is now hidden from this user, so a list's cached card is not shown.
  if (!campaign || query.error?.status === 404) {
    return <QueryScreen title="Campaign" query={query} skeleton={<CampaignSkeleton hasCover />} />;
  }

  const isCreator = account.role === 'creator';

  function handleApply() {
    setIsApplying(true);
    if (!query.data) query.refetch({ cancelRefetch: false });
  }

  function renderFooter() {
    if (isCreator) {
      return (
        <ApplyFooter
          campaign={campaign}
          loading={isApplying && !query.data && query.isFetching}
          onApply={handleApply}
        />
      );
    }
    if (account.id !== campaign.brand.ownerUserId) return null;
    return (
      <Button
        label="Edit campaign"
        icon="pencil-outline"
        onPress={() => router.push({ pathname: '/campaign-editor', params: { id } })}
      />
    );
  }

  return (
    <CoverScreen
      campaign={campaign}
      renderActions={(variant) =>
        isCreator && <CreatorActions campaign={campaign} variant={variant} />
      }
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <CampaignSummary campaign={campaign} />
      {!query.data && isCreator && (
        <Section title="You get">
          <Text>{campaign.offer}</Text>
        </Section>
      )}
      <QueryState query={query} skeleton={<CampaignSkeleton />}>
        {(terms) => <CampaignTerms terms={terms} audience={isCreator ? 'creator' : 'other'} />}
      </QueryState>
      {isCreator && query.data && (
        <ApplySheet
          campaign={query.data}
          visible={isApplying && campaign.ineligibilityReasons.length === 0}
          onClose={() => setIsApplying(false)}
        />
      )}
    </CoverScreen>
  );
}

export function CampaignScreen() {
  const { id } = useLocalSearchParams();
  return <CampaignDetail key={id} id={id} />;
}
