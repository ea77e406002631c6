import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';

const TILE_ASPECT_RATIO = 0.82;
/** How far the outer columns extend past the screen's edges. */
const OVERFLOW_WIDTH = 28;

/** `offset` shifts a column up by a fraction of a tile's height. */
const COLUMNS = [
  {
    offset: 0.22,
    sources: [
      require('../../../assets/welcome/bali.jpg'),
      require('../../../assets/welcome/lisbon.jpg'),
      require('../../../assets/welcome/zermatt.jpg'),
    ],
  },
  {
    offset: 0.68,
    sources: [
      require('../../../assets/welcome/tromso.jpg'),
      require('../../../assets/welcome/santorini.jpg'),
      require('../../../assets/welcome/tokyo.jpg'),
      require('../../../assets/welcome/amalfi.jpg'),
    ],
  },
  {
    offset: 0.06,
    sources: [
      require('../../../assets/welcome/marrakech.jpg'),
      require('../../../assets/welcome/cappadocia.jpg'),
      require('../../../assets/welcome/maldives.jpg'),
    ],
  },
];

/** Staggered destination pictures that fill the free space and fade into the background. */
export function CoverCollage() {
  const { background } = useTheme().colors;
  const { width: screenWidth } = useWindowDimensions();
  const width = (screenWidth + 2 * (OVERFLOW_WIDTH - spacing.sm)) / COLUMNS.length;
  const height = width / TILE_ASPECT_RATIO;

  return (
    <View aria-hidden style={[styles.collage, { maxHeight: height * 2.85 }]}>
      <View style={styles.columns}>
        {COLUMNS.map(({ offset, sources }) => (
          <View key={offset} style={[styles.column, { marginTop: -offset * height }]}>
            {sources.map((source, index) => (
              <Image
                key={index}
                source={source}
                accessibilityLabel=""
                style={{ width, height, borderRadius: radius.card }}
              />
            ))}
          </View>
        ))}
      </View>
      <LinearGradient
        colors={[`${background}D9`, `${background}00`, `${background}00`, background]}
        locations={[0, 0.22, 0.62, 0.99]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { flexGrow: 1, minHeight: 160, overflow: 'hidden' },
  columns: { position: 'absolute', left: -OVERFLOW_WIDTH, flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
});
