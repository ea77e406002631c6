import { Icon, ListGroup, ListRow, Section, StatusChip, useOpenLink } from '../../components';
import { formatFollowerCount, joinDetails, PLATFORMS } from '../../lib';

export function SocialProfilesSection({ socialProfiles }) {
  const openLink = useOpenLink();
  return (
    <Section title="Social profiles">
      <ListGroup>
        {socialProfiles.map(({ platform, handle, url, followers, verifiedAt }) => (
          <ListRow
            key={platform}
            role="link"
            leading={<Icon name={PLATFORMS[platform].icon} size={24} />}
            title={`@${handle}`}
            subtitle={joinDetails(
              PLATFORMS[platform].label,
              `${formatFollowerCount(followers)} followers`,
            )}
            trailing={
              verifiedAt ? (
                <StatusChip tone="info" icon="check-decagram" label="Verified" />
              ) : (
                <StatusChip label="Not verified" />
              )
            }
            onPress={() => openLink(url)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
