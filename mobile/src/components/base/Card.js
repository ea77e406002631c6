import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Touchable } from './Touchable';

/** A bordered surface; a button when it has `onPress`. `padded={false}` suits pictures and rows. */
export function Card({ padded = true, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, padded && styles.padded, style]} {...props} />;
}

export function Divider({ style }) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.outlineVariant },
}));
