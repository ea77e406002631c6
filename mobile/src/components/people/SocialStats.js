import { View } from 'react-native';

import { formatFollowerCount, PLATFORMS } from '../../lib';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Row } from '../base/Flex';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/** `profile` is `{ platform, followers, verifiedAt }`. With `onPress` the tile is a link. */
export function SocialStatTile({ profile, onPress }) {
  const styles = useStyles();
  const platform = PLATFORMS[profile.platform];
  const followerText = formatFollowerCount(profile.followers);
  const verification = profile.verifiedAt ? 'verified' : 'not verified';
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'link' : 'img'}
      aria-label={`${platform.label}, ${followerText} followers, ${verification}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={platform.icon} size={18} />
      <Text variant="label">{followerText}</Text>
      {profile.verifiedAt && <Icon name="check-decagram" size={15} color="info" />}
    </Container>
  );
}

export function SocialStats({ profiles, onPressProfile }) {
  return (
    <Row wrap>
      {profiles.map((profile, index) => (
        <SocialStatTile
          key={index}
          profile={profile}
          onPress={onPressProfile && (() => onPressProfile(profile))}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
