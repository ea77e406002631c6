import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radius, spacing, useTheme } from '../../theme';
import { Card } from '../base/Card';
import { Column, Row } from '../base/Flex';

const PULSE_DURATION_MS = 800;

/** One grey block. Wrap a screen's blocks in a `SkeletonGroup`. */
export function Skeleton({ width = '100%', height = 14, borderRadius = 6, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius, backgroundColor: colors.outlineVariant }, style]}
    />
  );
}

/** Pulses its children and announces them as "Loading". */
export function SkeletonGroup({ style, children }) {
  const [opacity] = useState(() => new Animated.Value(0.9));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const steps = [0.45, 0.9].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.md, opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

/** Rows of a picture and text lines; `card` draws each in a card. */
export function SkeletonList({ count = 5, card = true, imageSize = 56, round = false, style }) {
  const Container = card ? Card : View;
  return (
    <SkeletonGroup style={[!card && { gap: spacing.xl }, style]}>
      {Array.from({ length: count }, (_, index) => (
        <Container key={index}>
          <Row gap="md">
            <Skeleton
              width={imageSize}
              height={imageSize}
              borderRadius={round ? radius.full : radius.control}
            />
            <Column flex={1} gap="sm">
              <Skeleton width="70%" height={16} />
              <Skeleton width="45%" />
            </Column>
          </Row>
        </Container>
      ))}
    </SkeletonGroup>
  );
}
