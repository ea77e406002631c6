import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNextPages } from '../../api';
import { EmptyState, PaginatedList, TabScreen } from '../../components';
import { spacing } from '../../theme';
import { SlotProgress } from '../brandCampaigns';
import { CreatorCardSkeleton } from '../creators';
import { ApplicantList } from './ApplicantList';
import { CampaignChips } from './CampaignChips';
import { useApplicantCampaigns } from './queries';

/** Returns the campaign of the `campaignId` parameter, or else the first that had applicants. */
function useSelectedCampaign(query) {
  const campaigns = query.items;
  const { campaignId } = useLocalSearchParams();
  // The default is remembered, so that deciding on its last applicant does not switch campaigns.
  const [defaultId, setDefaultId] = useState(null);
  const getCampaign = (id) => campaigns.find((campaign) => campaign.id === id);
  useNextPages(query, Boolean(campaignId) && !getCampaign(campaignId));
  const defaultCampaign =
    getCampaign(defaultId) ?? campaigns.find(({ applicantCount }) => applicantCount > 0);
  if (defaultCampaign && defaultCampaign.id !== defaultId) setDefaultId(defaultCampaign.id);
  return getCampaign(campaignId) ?? defaultCampaign ?? campaigns[0];
}

export function ApplicantsScreen() {
  const campaigns = useApplicantCampaigns();
  const campaign = useSelectedCampaign(campaigns);

  function loadMoreCampaigns() {
    if (campaigns.hasNextPage && !campaigns.isFetching) campaigns.fetchNextPage();
  }

  if (!campaign) {
    return (
      <TabScreen title="Applicants">
        <PaginatedList
          query={campaigns}
          skeleton={<CreatorCardSkeleton />}
          empty={
            <EmptyState
              icon="account-check-outline"
              title="No applicants yet"
              message="Publish a campaign, and the creators who apply will appear here."
              actionLabel="Create a campaign"
              onAction={() => router.push('/campaign-editor')}
            />
          }
        />
      </TabScreen>
    );
  }

  return (
    <TabScreen title="Applicants">
      <CampaignChips
        campaigns={campaigns.items}
        selectedId={campaign.id}
        onSelect={(campaignId) => router.setParams({ campaignId })}
        onEndReached={loadMoreCampaigns}
      />
      <SlotProgress campaign={campaign} style={styles.slots} />
      <ApplicantList key={campaign.id} campaign={campaign} onRefresh={campaigns.refetch} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  slots: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
