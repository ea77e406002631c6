import { View } from 'react-native';

import { Icon, Text, useIsNarrow } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import { listProgressSteps } from './progress';

const MARKER_SIZE = 22;

function StepMarker({ status }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[status]]}>
      {status === 'passed' && <Icon name="check" size={14} color="onAccent" />}
      {status === 'ended' && <Icon name="close" size={14} color="surface" />}
    </View>
  );
}

/** The six steps of a collaboration. The labels do not scale; the timeline repeats them as text. */
export function ProgressSteps({ collaboration }) {
  const styles = useStyles();
  const steps = listProgressSteps(collaboration);
  const reachedSteps = steps.filter((step) => step.status !== 'upcoming');
  const fontSize = useIsNarrow() ? 9.5 : 11;

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${reachedSteps.length} of ${steps.length}: ${reachedSteps.at(-1).label}`}
      style={styles.steps}
    >
      {steps.map(({ label, status }, index) => {
        const isLastReached = index === reachedSteps.length - 1;
        return (
          <View key={label} style={styles.step}>
            {index > 0 && (
              <View style={[styles.line, status !== 'upcoming' && styles.passedLine]} />
            )}
            <StepMarker status={status} />
            <Text
              variant={isLastReached ? 'micro' : 'caption'}
              muted={!isLastReached}
              align="center"
              allowFontScaling={false}
              style={[styles.label, { fontSize }]}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  steps: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  step: { flex: 1, alignItems: 'center', gap: spacing.sm },
  // Spans the gap between the previous step's marker and this one's.
  line: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    left: '-50%',
    right: '50%',
    height: 2,
    marginHorizontal: MARKER_SIZE / 2,
    backgroundColor: colors.outlineVariant,
  },
  passedLine: { backgroundColor: colors.accent },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  passed: { backgroundColor: colors.accent },
  current: { borderWidth: 6, borderColor: colors.accent },
  upcoming: { borderWidth: 2, borderColor: colors.outlineVariant },
  ended: { backgroundColor: colors.onSurfaceVariant },
  label: { width: 64, lineHeight: 16 },
}));
