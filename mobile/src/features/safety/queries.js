import { useQueryClient } from '@tanstack/react-query';

import { createPathFilter, invalidateReads, useApiMutation } from '../../api';

// A failed refetch keeps cached content on screen, so pages that a block hides must be dropped.
const HIDDEN_PAGES = createPathFilter('/brands', '/creators', '/campaigns/{campaign_id}');

/** `method` is 'put' to block and 'delete' to unblock. Both change nearly every list. */
export function useBlockMutation(method) {
  const queryClient = useQueryClient();
  return useApiMutation(method, '/blocks/{user_id}', {
    onSuccess() {
      queryClient.removeQueries(HIDDEN_PAGES);
      invalidateReads(queryClient);
    },
  });
}
