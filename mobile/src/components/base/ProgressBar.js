import { View } from 'react-native';

import { createStyles, radius } from '../../theme';

/** `progress` runs from 0 to 1. `label` is the accessible name. */
export function ProgressBar({ progress, label, style }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.outlineVariant },
  fill: { height: 6, borderRadius: radius.full, backgroundColor: colors.accent },
}));
