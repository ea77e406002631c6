import { StyleSheet, View } from 'react-native';

import { getInitials } from '../../lib';
import { avatarColors, useTheme } from '../../theme';
import { Icon } from '../base/Icon';
import { RemoteImage } from '../base/RemoteImage';
import { Text } from '../base/Text';

function getAvatarColor(name) {
  const codePointSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarColors[codePointSum % avatarColors.length];
}

/**
 * A picture or colored initials; a neutral icon without a `name`, as for a deleted account.
 *
 * @param {object} props
 * @param {'creator' | 'brand'} [props.kind] Round for a creator, a rounded square for a brand.
 */
export function Avatar({ name, image, kind = 'creator', size = 48, style }) {
  const { colors } = useTheme();
  const frame = {
    width: size,
    height: size,
    borderRadius: kind === 'brand' ? size * 0.28 : size / 2,
    backgroundColor: name ? getAvatarColor(name) : colors.surfaceVariant,
  };
  return (
    <View aria-hidden style={[styles.avatar, frame, style]}>
      {name ? (
        <Text
          variant="bodyStrong"
          color="onImage"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon
          name={kind === 'brand' ? 'storefront-outline' : 'account-outline'}
          size={size / 2}
          color="onSurfaceVariant"
        />
      )}
      {image && <RemoteImage image={image} thumbnail style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** The `Avatar` of `account`, which is `{ role, name, image, isDeleted }`. */
export function AccountAvatar({ account: { role, name, image, isDeleted }, ...props }) {
  return <Avatar kind={role} name={isDeleted ? undefined : name} image={image} {...props} />;
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
