import { useApiMutation, useApiQuery } from '../../api';
import { useAccount, useSession } from '../../auth';
import {
  Button,
  QueryState,
  SkeletonList,
  StackScreen,
  useConfirm,
  useToast,
} from '../../components';
import { DeletionSummary } from './DeletionSummary';

export function DeleteAccountScreen() {
  const account = useAccount();
  const clearSession = useSession((session) => session.clearSession);
  const confirm = useConfirm();
  const toast = useToast();
  // The user must confirm against the current list, never a cached one.
  const preview = useApiQuery('/me/deletion-preview', {}, { gcTime: 0, meta: { persist: false } });
  const deletion = useApiMutation('delete', '/me', {
    // The session:revoked event can unmount this screen first; these callbacks still run.
    async onSuccess() {
      await clearSession(account.id);
      toast.success('Your account has been deleted');
    },
    onError: (error) => toast.error(error),
  });

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: 'Delete your account for good?',
      message: `This deletes the account for ${account.email}. It can’t be undone.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <StackScreen
      title="Delete account"
      offlineMessage="Offline. Reconnect to delete your account."
      footer={
        preview.data && (
          <Button
            requiresConnection
            variant="destructive"
            label="Delete my account"
            loading={deletion.isPending}
            onPress={handleDelete}
          />
        )
      }
    >
      <QueryState query={preview} skeleton={<SkeletonList count={4} imageSize={32} round />}>
        {(data) => <DeletionSummary account={account} preview={data} />}
      </QueryState>
    </StackScreen>
  );
}
