import { PaginatedList, SkeletonGroup } from '../../../components';
import { CampaignCard, CampaignCardSkeleton } from './CampaignCard';

const SKELETON = (
  <SkeletonGroup>
    <CampaignCardSkeleton />
    <CampaignCardSkeleton />
  </SkeletonGroup>
);

function renderCampaign({ item }) {
  return <CampaignCard campaign={item} />;
}

/** A `PaginatedList` of campaign cards. */
export function CampaignList(props) {
  return <PaginatedList renderItem={renderCampaign} skeleton={SKELETON} {...props} />;
}
