import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Notice, PaginatedList } from '../../components';
import { spacing } from '../../theme';
import { CreatorCardSkeleton } from '../creators';
import { ApplicantCard } from './ApplicantCard';
import { useApplicants } from './queries';

function RestrictionNotice({ campaign }) {
  return (
    <Notice tone="warning" message={campaign.acceptRestriction} style={styles.notice}>
      <Button
        variant="link"
        label="Edit campaign"
        onPress={() => router.push({ pathname: '/campaign-editor', params: { id: campaign.id } })}
        style={styles.link}
      />
    </Notice>
  );
}

export function ApplicantList({ campaign, onRefresh }) {
  const applicants = useApplicants(campaign.id);
  return (
    <PaginatedList
      query={applicants}
      extraData={campaign}
      // The key keeps a recycled row from inheriting another applicant's decision state.
      renderItem={({ item }) => (
        <ApplicantCard key={item.id} applicant={item} campaign={campaign} />
      )}
      header={campaign.acceptRestriction && <RestrictionNotice campaign={campaign} />}
      skeleton={<CreatorCardSkeleton />}
      empty={
        <EmptyState
          icon="account-clock-outline"
          title="No one is waiting"
          message="New applications appear here. Meanwhile, invite someone nearby."
          actionLabel="See travellers"
          onAction={() => router.navigate('/travellers')}
        />
      }
      onRefresh={() => Promise.all([applicants.refetch(), onRefresh()])}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  link: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
