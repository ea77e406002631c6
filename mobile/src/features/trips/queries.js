import { useApiMutation } from '../../api';

// Discover's route row and a campaign's prefilled dates depend on trips.
const INVALIDATION = { invalidates: ['/trips', '/campaigns'] };

/** Returns `saveTrip(body)`, which creates a trip when `tripId` is undefined. */
export function useSaveTrip(tripId) {
  const create = useApiMutation('post', '/trips', INVALIDATION);
  const update = useApiMutation('put', '/trips/{trip_id}', INVALIDATION);
  return (body) =>
    tripId
      ? update.mutateAsync({ params: { path: { trip_id: tripId } }, body })
      : create.mutateAsync({ body });
}

export function useDeleteTrip(tripId) {
  const { mutateAsync } = useApiMutation('delete', '/trips/{trip_id}', INVALIDATION);
  return () => mutateAsync({ params: { path: { trip_id: tripId } } });
}
