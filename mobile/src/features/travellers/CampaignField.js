import { CampaignCover, Field, ListGroup, RadioRow, useField } from '../../components';
import { formatCount, formatDateRange, formatPlatforms, joinDetails } from '../../lib';

/** Returns why `creator` cannot be invited to `campaign`, or null. */
export function getRestriction({ id, platforms }, { liveCampaignIds, socialProfiles }) {
  if (liveCampaignIds.includes(id)) return 'They’ve already applied or been invited';
  if (socialProfiles.some(({ platform }) => platforms.includes(platform))) return null;
  return `They aren’t on ${formatPlatforms(platforms)}`;
}

function formatAvailability({ startDate, endDate, slots, slotsUsed }, traveller) {
  const isOverlapping = startDate <= traveller.endDate && endDate >= traveller.startDate;
  return joinDetails(
    isOverlapping ? formatDateRange(startDate, endDate) : 'Outside their dates',
    `${formatCount(slots - slotsUsed, 'slot')} left`,
  );
}

/** Chooses which of `campaigns` to invite `creator` to, for the trip in `traveller`. */
export function CampaignField({ control, name, campaigns, creator, traveller }) {
  const { value, onChange, error, frameRef } = useField({ control, name });
  return (
    <Field ref={frameRef} label="Campaign" error={error}>
      <ListGroup>
        {campaigns.map((campaign) => {
          const restriction = getRestriction(campaign, creator);
          return (
            <RadioRow
              key={campaign.id}
              selected={campaign.id === value}
              disabled={Boolean(restriction)}
              leading={
                <CampaignCover cover={campaign.cover} services={campaign.services} size={48} />
              }
              title={campaign.title}
              subtitle={restriction ?? formatAvailability(campaign, traveller)}
              onPress={() => onChange(campaign.id)}
            />
          );
        })}
      </ListGroup>
    </Field>
  );
}
