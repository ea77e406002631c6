import { useConfirm } from './ConfirmDialog';
import { useToast } from './Toast';

/**
 * Returns `runAction(action, { confirmation?, successMessage, toastAction? })` for a write without
 * a form. It asks the `confirmation` question, awaits `action()` and shows the outcome as a toast.
 */
export function useRunAction() {
  const confirm = useConfirm();
  const toast = useToast();
  return async function runAction(action, { confirmation, successMessage, toastAction }) {
    if (confirmation && !(await confirm(confirmation))) return;
    try {
      await action();
      toast.success(successMessage, toastAction);
    } catch (error) {
      toast.error(error);
    }
  };
}
