import { View } from 'react-native';

import { formatFollowerCount, PLATFORMS } from '../../lib';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Row } from '../base/Flex';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** `profile` is `{ platform, followers, verifiedAt }`. */
function SocialStatTile({ profile }) {
  const styles = useStyles();
  const platform = PLATFORMS[profile.platform];
  const followerText = formatFollowerCount(profile.followers);
  const verification = profile.verifiedAt ? 'verified' : 'not verified';
  return (
    <View
      accessible
      role="img"
      aria-label={`${platform.label}, ${followerText} followers, ${verification}`}

      style={styles.tile}
    >
      <Icon name={platform.icon} size={18} />
      <Text variant="label">{followerText}</Text>
      {profile.verifiedAt && <Icon name="check-decagram" size={15} color="info" />}
    </View>
  );
}

export function SocialStats({ profiles }) {
  return (
    <Row wrap>
      {profiles.map((profile, index) => (
        <SocialStatTile key={index} profile={profile} />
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
