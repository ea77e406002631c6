import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../auth';
import {
  CampaignCover,
  Card,
  Column,
  Icon,
  Row,
  Skeleton,
  StatusChip,
  Text,
} from '../../../components';
import { formatDateRange, formatPlace, PLATFORMS, SERVICES } from '../../../lib';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { SaveButton } from '../saved/SaveButton';
import { getCreatorStatus, getFewSlotsLabel, getUnavailableLabel } from './campaignStatus';

const COVER_ASPECT_RATIO = 16 / 9;

export const CampaignCard = memo(function CampaignCard({ campaign }) {
  const account = useAccount();
  const { brand, services, platforms, title } = campaign;
  const status = account?.role === 'creator' ? getCreatorStatus(campaign) : undefined;
  const unavailableLabel = getUnavailableLabel(campaign);
  // A collaboration's state takes the status chip, so the cover says that the campaign is closed.
  const coverLabel = getFewSlotsLabel(campaign) ?? (campaign.collaboration && unavailableLabel);

  return (
    <View>
      <Card padded={false} role="link" onPress={() => router.push(`/campaign/${campaign.id}`)}>
        <View style={styles.cover}>
          <CampaignCover
            cover={campaign.cover}
            services={services}
            style={[StyleSheet.absoluteFill, unavailableLabel && styles.dimmed]}
          />
          <Row wrap gap="xs" style={styles.services}>
            {services.map((service) => (
              <StatusChip key={service} tone="overlay" {...SERVICES[service]} />
            ))}
          </Row>
          {coverLabel ? (
            <StatusChip
              tone="overlay"
              icon={unavailableLabel ? 'lock-outline' : 'timer-sand'}
              label={coverLabel}
            />
          ) : null}
        </View>
        <Column gap="xs" style={styles.details}>
          <Row gap="xs">
            <Text variant="caption" muted numberOfLines={1} style={styles.brand}>
              {brand.name}
            </Text>
            <Text variant="caption" muted numberOfLines={1} style={styles.destination}>
              · {formatPlace(campaign.destinationCity, campaign.country)}
            </Text>
          </Row>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Row wrap justify="space-between" style={styles.facts}>
            <Row wrap>
              {platforms.map((platform) => (
                <Icon
                  key={platform}
                  name={PLATFORMS[platform].icon}
                  label={PLATFORMS[platform].label}
                  size={17}
                  color="onSurfaceVariant"
                />
              ))}
              <Text variant="caption" muted>
                {formatDateRange(campaign.startDate, campaign.endDate)}
              </Text>
            </Row>
            {status && <StatusChip {...status} />}
          </Row>
        </Column>
      </Card>
      <SaveButton
        targetType="campaign"
        target={campaign}
        name={title}
        variant="overlay"
        style={styles.save}
      />
    </View>
  );
});

export function CampaignCardSkeleton() {
  return (
    <Card padded={false}>
      <Skeleton height="auto" borderRadius={0} style={styles.cover} />
      <Column gap="md" style={styles.details}>
        <Skeleton width="50%" height={12} />
        <Skeleton width="80%" height={18} />
        <Skeleton width="35%" height={12} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, justifyContent: 'space-between', padding: spacing.md },
  dimmed: { opacity: 0.45 },
  services: { marginRight: MIN_TOUCH_SIZE },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  brand: { maxWidth: '50%' },
  destination: { flex: 1 },
  facts: { marginTop: spacing.xs },
  save: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
