import { Card, Column, QueryScreen, Row, Skeleton, SkeletonGroup } from '../../components';
import { radius } from '../../theme';
import { useRouteCollaboration } from './queries';

function CollaborationSkeleton() {
  return (
    <SkeletonGroup>
      <Row gap="md">
        <Skeleton width={64} height={64} borderRadius={radius.control} />
        <Column flex={1} gap="sm">
          <Skeleton width="75%" height={18} />
          <Skeleton width="50%" />
        </Column>
      </Row>
      {[36, 96, 64].map((height) => (
        <Card key={height}>
          <Skeleton width="40%" height={18} />
          <Skeleton height={height} />
          <Skeleton width="65%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** Loads the route's collaboration. `children(collaboration, refetch)` returns the whole screen. */
export function CollaborationLoader({ title, children }) {
  const query = useRouteCollaboration();
  return (
    <QueryScreen title={title} query={query} skeleton={<CollaborationSkeleton />}>
      {(collaboration) => children(collaboration, query.refetch)}
    </QueryScreen>
  );
}
