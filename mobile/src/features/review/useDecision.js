import { useApiMutation, useInvalidatePaths } from '../../api';
import { useToast } from '../../components';

/**
 * Returns the decision at the API `path`. `send(body)` rejects on failure, as a form needs;
 * `submit()` shows the failure itself. `isBusy` lasts until the refetched queue removes the item.
 */
export function useDecision(path, params, successMessage) {
  const toast = useToast();
  const invalidatePaths = useInvalidatePaths();
  const mutation = useApiMutation('post', path, {
    invalidates: ['/reviews'],
    onSuccess: () => toast.success(successMessage),
    onError(error) {
      // The item's account has been deleted.
      if (error.status === 404) invalidatePaths('/reviews');
    },
  });
  const send = (body) => mutation.mutateAsync({ params, body });
  return {
    send,
    submit: () => send().catch(toast.error),
    isBusy: mutation.isPending || mutation.isSuccess,
  };
}
