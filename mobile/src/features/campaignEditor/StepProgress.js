import { View } from 'react-native';

import { Row } from '../../components';
import { createStyles, radius } from '../../theme';

export function StepProgress({ stepIndex, stepCount }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.outlineVariant,
  },
  reached: { backgroundColor: colors.onSurface },
}));
