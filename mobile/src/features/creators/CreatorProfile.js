import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';

import { Avatar, Card, Column, Row, Section, Text, useIsLargeText } from '../../components';
import { formatCountry, formatFollowerCount, formatNumber, parseDate } from '../../lib';
import { spacing } from '../../theme';
import { SocialProfileList } from './SocialProfileList';

export const AVATAR_SIZE = 104;

function Statistic({ value, label }) {
  const isLargeText = useIsLargeText();
  return (
    <Column accessible align="center" style={isLargeText ? styles.wideStatistic : styles.statistic}>
      <Text variant="cardTitle" align="center">
        {value}
      </Text>
      <Text variant="caption" muted align="center">
        {label}
      </Text>
    </Column>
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
        <Row wrap align="flex-start">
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
        <SocialProfileList socialProfiles={creator.socialProfiles} />
        <Text variant="caption" muted>
          Our team has checked each verified count against the live profile.
        </Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { marginBottom: spacing.sm },
  statistic: { flex: 1 },
  wideStatistic: { flexGrow: 1, minWidth: '45%' },
});
