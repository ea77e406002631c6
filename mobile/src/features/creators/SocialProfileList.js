import { Icon, ListGroup, ListRow, StatusChip, useOpenLink } from '../../components';
import { formatFollowerCount, PLATFORMS } from '../../lib';

const VERIFIED_CHIP = { tone: 'info', icon: 'check-decagram', label: 'Verified' };
const UNVERIFIED_CHIP = { label: 'Not verified' };

/** A creator's social profiles. Each row opens the live profile. */
export function SocialProfileList({ socialProfiles }) {
  const openLink = useOpenLink();
  return (
    <ListGroup>
      {socialProfiles.map(({ platform, handle, url, followers, verifiedAt }) => (
        <ListRow
          key={platform}
          role="link"
          leading={
            <Icon name={PLATFORMS[platform].icon} size={24} label={PLATFORMS[platform].label} />
          }
          title={`${formatFollowerCount(followers)} followers`}
          subtitle={`@${handle}`}
          accessory={<StatusChip {...(verifiedAt ? VERIFIED_CHIP : UNVERIFIED_CHIP)} />}
          trailing={null}
          onPress={() => openLink(url)}
        />
      ))}
    </ListGroup>
  );
}
