import { Card, Column, Row, Skeleton, SkeletonGroup } from '../../components';
import { MIN_TOUCH_SIZE, radius } from '../../theme';

const CARD_COUNT = 3;

export function CreatorCardSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={48} height={48} borderRadius={radius.full} />
            <Column flex={1} gap="sm">
              <Skeleton width="50%" height={16} />
              <Skeleton width="70%" height={12} />
            </Column>
          </Row>
          <Skeleton height={MIN_TOUCH_SIZE} borderRadius={radius.control} />
          <Skeleton />
          <Skeleton width="60%" />
          <Skeleton height={50} borderRadius={radius.control} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
