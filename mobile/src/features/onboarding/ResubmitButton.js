import { useApiMutation } from '../../api';
import { useSetAccount } from '../../auth';
import { Button, useToast } from '../../components';
import { formatDate, getDaysUntil } from '../../lib';

export function ResubmitButton({ resubmitOn }) {
  const setAccount = useSetAccount();
  const toast = useToast();
  const resubmission = useApiMutation('post', '/me/resubmit', {
    async onSuccess(account) {
      await setAccount(account);
      toast.success('Application sent');
    },
    onError: (error) => toast.error(error),
  });
  const isTooEarly = getDaysUntil(resubmitOn) > 0;
  return (
    <Button
      requiresConnection
      label="Apply again"
      disabledReason={isTooEarly ? `You can apply again on ${formatDate(resubmitOn)}` : null}
      loading={resubmission.isPending}
      onPress={() => resubmission.mutate()}
    />
  );
}
