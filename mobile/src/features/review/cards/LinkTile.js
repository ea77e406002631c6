import { Icon, ListRow, useOpenLink } from '../../../components';
import { formatCount, PLATFORMS } from '../../../lib';
import { createStyles, radius, spacing } from '../../../theme';

/** A filled row that opens `url` in another app. */
export function LinkTile({ icon, iconLabel, title, subtitle, url }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    <ListRow
      role="link"
      leading={<Icon name={icon} size={24} label={iconLabel} />}
      title={title}
      subtitle={subtitle}
      trailing={<Icon name="open-in-new" size={18} color="onSurfaceVariant" />}
      onPress={() => openLink(url)}
      style={styles.tile}
    />
  );
}

export function SocialProfileTile({ profile }) {
  const platform = PLATFORMS[profile.platform];
  return (
    <LinkTile
      icon={platform.icon}
      iconLabel={platform.label}
      title={formatCount(profile.followers, 'follower')}
      subtitle={`@${profile.handle}`}
      url={profile.url}
    />
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
