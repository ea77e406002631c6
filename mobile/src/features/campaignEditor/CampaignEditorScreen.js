import { Redirect, useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '../../api';
import { useAccount } from '../../auth';
import { Card, Column, QueryScreen, Skeleton, SkeletonGroup } from '../../components';
import { radius, spacing } from '../../theme';
import { CampaignEditor } from './CampaignEditor';
import { buildDuplicateCampaign, buildNewCampaign } from './campaignValues';
import { STEPS } from './steps';

function EditorSkeleton() {
  return (
    <SkeletonGroup style={{ gap: spacing.lg }}>
      <Skeleton height={210} borderRadius={radius.card} />
      <Card style={{ gap: spacing.xxl }}>
        {STEPS.map(({ label }) => (
          <Column key={label} gap="sm">
            <Skeleton width="35%" height={16} />
            <Skeleton width="75%" height={12} />
          </Column>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

function StoredCampaignEditor({ id, isDuplicate, brand }) {
  const query = useApiQuery(
    '/campaigns/{campaign_id}',
    { path: { campaign_id: id } },
    { staleTime: 0 },
  );
  const title = isDuplicate ? 'New campaign' : 'Edit campaign';
  return (
    <QueryScreen title={title} query={query} skeleton={<EditorSkeleton />}>
      {(campaign) => (
        <CampaignEditor
          title={title}
          campaign={isDuplicate ? buildDuplicateCampaign(campaign) : campaign}
          brand={brand}
        />
      )}
    </QueryScreen>
  );
}

/** Edits the campaign `id`, a copy of the campaign `duplicateId`, or a blank one. */
export function CampaignEditorScreen() {
  const { id, duplicateId } = useLocalSearchParams();
  const brand = useAccount()?.brand;
  if (!brand) return <Redirect href="/" />;
  if (id || duplicateId) {
    return <StoredCampaignEditor id={id ?? duplicateId} isDuplicate={!id} brand={brand} />;
  }
  return (
    <CampaignEditor isBlank title="New campaign" campaign={buildNewCampaign(brand)} brand={brand} />
  );
}
