import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useToast } from '../overlays/Toast';
import { useLeaveGuard } from './useLeaveGuard';
import { IMAGE_UPLOAD_KEY } from './useImageUpload';
import { getIssueMessage } from './validationMessages';

/**
 * Returns react-hook-form's API with `submit`, `createSubmitHandler` and `isSubmitting`.
 *
 * `onSubmit(values)` receives the output of the zod `schema`. When it rejects, the values stay, the
 * error is shown as a toast and its `fieldErrors` appear on their fields. The first invalid field
 * is scrolled into view. `createSubmitHandler(onSubmit)` does the same for a second action.
 *
 * @param {object} options
 * @param {boolean} [options.confirmLeave] Whether leaving the screen with edits asks first.
 */
export function useAppForm({ schema, onSubmit, confirmLeave = true, ...formOptions }) {
  const toast = useToast();
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: schema && zodResolver(schema, { error: getIssueMessage }),
    ...formOptions,
  });
  const { isDirty, isSubmitting } = form.formState;
  useLeaveGuard(confirmLeave && isDirty && !isSubmitting);

  function showServerError(error) {
    Object.entries(error.fieldErrors ?? {}).forEach(([name, message], index) => {
      form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
    });
    toast.error(error);
  }

  function createSubmitHandler(submitValues) {
    const validateAndSubmit = form.handleSubmit(async (values) => {
      if (queryClient.isMutating({ mutationKey: IMAGE_UPLOAD_KEY })) {
        toast.error('Your photo is still uploading. Try again in a moment.');
        return;
      }
      try {
        await submitValues(values);
        // The submitted values become the baseline, so the form no longer counts as edited.
        form.reset(form.getValues(), { keepDirtyValues: false });
      } catch (error) {
        showServerError(error);
      }
    });
    return () => validateAndSubmit();
  }

  return { ...form, isSubmitting, submit: createSubmitHandler(onSubmit), createSubmitHandler };
}
