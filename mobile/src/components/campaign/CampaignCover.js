import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { SERVICES } from '../../lib';
import { radius, serviceGradients } from '../../theme';
import { Icon } from '../base/Icon';
import { RemoteImage } from '../base/RemoteImage';

/**
 * A campaign's `cover` over the placeholder of its first service, which shows while the picture
 * loads or when there is none. `size` makes it a rounded square thumbnail; otherwise `style` sizes it.
 */
export function CampaignCover({ cover, services, size, thumbnail = true, style, children }) {
  const service = services?.[0] ?? 'stay';
  const squareStyle = size && {
    width: size,
    height: size,
    borderRadius: Math.min(radius.control, size / 4),
  };
  return (
    <View style={[styles.cover, squareStyle, style]}>
      <LinearGradient
        colors={serviceGradients[service]}
        start={{ x: 0.1, y: 0 }}
        end={{ x: 0.9, y: 1 }}
        style={styles.placeholder}
      >
        <Icon name={SERVICES[service].icon} size={size ? size * 0.42 : 48} color="onImage" />
      </LinearGradient>
      {cover && <RemoteImage image={cover} thumbnail={thumbnail} style={styles.image} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  placeholder: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
});
