import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Card,
  Column,
  Icon,
  ListGroup,
  ListRow,
  Row,
  Section,
  StatusChip,
  Text,
  useOpenLink,
} from '../../components';
import { formatCountry, formatFollowerCount, formatNumber, parseDate, PLATFORMS } from '../../lib';
import { spacing } from '../../theme';

export const AVATAR_SIZE = 104;

function Statistic({ value, label }) {
  return (
    <Column accessible flex={1} align="center">
      <Text variant="cardTitle" align="center">
        {value}
      </Text>
      <Text variant="caption" muted align="center">
        {label}
      </Text>
    </Column>
  );
}

function SocialProfileRow({ profile }) {
  const openLink = useOpenLink();
  const platform = PLATFORMS[profile.platform];
  const verification = profile.verifiedAt
    ? { tone: 'info', icon: 'check-decagram', label: 'Verified' }
    : { label: 'Not verified' };
  return (
    <ListRow
      role="link"
      leading={<Icon name={platform.icon} size={26} label={platform.label} />}
      title={`${formatFollowerCount(profile.followers)} followers`}
      subtitle={`@${profile.handle}`}
      trailing={<StatusChip {...verification} />}
      onPress={() => openLink(profile.url)}
    />
  );
}

export function CreatorProfile({ creator }) {
  const followerCount = creator.socialProfiles.reduce((sum, { followers }) => sum + followers, 0);
  return (
    <>
      <Column gap="xs" align="center">
        <Avatar
          name={creator.displayName}
          image={creator.avatar}
          size={AVATAR_SIZE}
          style={styles.avatar}
        />
        <Text variant="headline" align="center">
          {creator.displayName}
        </Text>
        <Text muted align="center">
          {formatCountry(creator.homeCountry)}
        </Text>
      </Column>
      <Card>
        <Row align="flex-start">
          <Statistic value={formatFollowerCount(followerCount)} label="Followers" />
          <Statistic value={formatNumber(creator.completedCollaborationCount)} label="Completed" />
          <Statistic value={format(parseDate(creator.memberSince), 'MMM yyyy')} label="Joined" />
        </Row>
      </Card>
      {creator.bio ? (
        <Section title="About">
          <Text>{creator.bio}</Text>
        </Section>
      ) : null}
      <Section title="Social profiles">
        <ListGroup>
          {creator.socialProfiles.map((profile) => (
            <SocialProfileRow key={profile.id} profile={profile} />
          ))}
        </ListGroup>
        <Text variant="caption" muted>
          Our team has checked each verified count against the live profile.
        </Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ avatar: { marginBottom: spacing.sm } });
