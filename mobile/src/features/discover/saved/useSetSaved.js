import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient, useInvalidatePaths } from '../../../api';
import { useToast } from '../../../components';
import { DISCOVERY_PATHS, updateCachedRecords } from '../cache';

const ENDPOINTS = {
  campaign: { path: '/saved/campaigns/{campaign_id}', idName: 'campaign_id' },
  brand: { path: '/saved/brands/{brand_id}', idName: 'brand_id' },
};

/** Returns `setSaved(isSaved)`, which updates every screen at once and rolls back on failure. */
export function useSetSaved(targetType, id) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  const toast = useToast();

  // The list recycles cards, so `id` can change while a request is in flight; each request
  // therefore carries its own id, and the closures below read nothing else about the target.
  const { mutate } = useMutation({
    mutationKey: ['setSaved'],
    // Requests run one at a time, so the server ends in the state of the last tap.
    scope: { id: 'setSaved' },
    mutationFn({ targetId, isSaved }) {
      const { path, idName } = ENDPOINTS[targetType];
      return client.request(isSaved ? 'put' : 'delete', path, {
        params: { path: { [idName]: targetId } },
      });
    },
    onMutate: ({ targetId, isSaved }) => updateCachedRecords(queryClient, targetId, { isSaved }),
    onSuccess(_, { targetId, isSaved }) {
      const pendingCount = queryClient.isMutating({
        mutationKey: ['setSaved'],
        predicate: ({ state }) => state.variables.targetId === targetId,
      });
      if (pendingCount > 1) return;
      // A read that started before the tap may have restored the previous value.
      updateCachedRecords(queryClient, targetId, { isSaved });
      invalidatePaths('/saved');
      if (isSaved) toast.success('Added to Saved');
      else
        toast.success('Removed from Saved', {
          label: 'Undo',
          onPress: () => mutate({ targetId, isSaved: true }),
        });
    },
    onError(error, { targetId, isSaved }) {
      updateCachedRecords(queryClient, targetId, { isSaved: !isSaved });
      invalidatePaths(...DISCOVERY_PATHS);
      toast.error(error);
    },
  });

  return (isSaved) => mutate({ targetId: id, isSaved });
}
