import { useApiMutation } from '../../api';
import { useSetAccount } from '../../auth';
import { useAppForm } from '../../components';

/** Lists that show the user's own name or picture, or depend on their follower counts or place. */
const DEPENDENT_PATHS = ['/campaigns', '/brands', '/saved', '/travellers', '/collaborations'];

/** Returns a form that saves to `path`, stores the returned account and calls `onSaved`. */
export function useProfileForm({ path, schema, defaultValues, onSaved }) {
  const setAccount = useSetAccount();
  const { mutateAsync } = useApiMutation('put', path, { invalidates: DEPENDENT_PATHS });
  return useAppForm({
    schema,
    defaultValues,
    async onSubmit(body) {
      await setAccount(await mutateAsync({ body }));
      onSaved();
    },
  });
}
