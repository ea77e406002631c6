import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components';
import { spacing } from '../../../theme';
import { BUBBLE_RADIUS } from './MessageBubble';

const BUBBLES = [
  { width: '68%', height: 62, alignSelf: 'flex-start' },
  { width: '44%', height: 40, alignSelf: 'flex-start' },
  { width: '72%', height: 62, alignSelf: 'flex-end' },
  { width: '56%', height: 40, alignSelf: 'flex-start' },
  { width: '48%', height: 40, alignSelf: 'flex-end' },
];

export function ThreadSkeleton() {
  return (
    <SkeletonGroup style={styles.thread}>
      {BUBBLES.map((style, index) => (
        <Skeleton key={index} borderRadius={BUBBLE_RADIUS} style={style} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, justifyContent: 'flex-end', padding: spacing.lg, overflow: 'hidden' },
});
