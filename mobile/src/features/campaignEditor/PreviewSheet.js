import { StyleSheet } from 'react-native';

import { CampaignCover, CampaignTerms, Sheet } from '../../components';
import { radius } from '../../theme';
import { CampaignSummary } from '../discover';
import { parseMinFollowers } from './campaignValues';

/** Shows the form's unsaved `values` as creators will read them once the campaign is open. */
export function PreviewSheet({ visible, values, cover, brand, slotsUsed = 0, onClose }) {
  const minFollowers = parseMinFollowers(values.minFollowers);
  const campaign = {
    ...values,
    brand,
    minFollowers,
    slotsUsed,
    state: 'open',
    ineligibilityReasons: [],
  };
  return (
    <Sheet visible={visible} title="What creators see" onClose={onClose}>
      <CampaignCover
        cover={cover}
        services={campaign.services}
        thumbnail={false}
        style={styles.cover}
      />
      <CampaignSummary campaign={campaign} />
      <CampaignTerms terms={campaign} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 3 / 2, borderRadius: radius.card } });
