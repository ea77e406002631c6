import { getLimit, getSchema } from '../../../api';
import { Button, Sheet, Text, TextField, useAppForm, useToast } from '../../../components';
import { useCollaborationAction } from '../queries';

const cancellationSchema = getSchema('CancellationInput');

export function CancelSheet({ collaborationId, otherName, visible, onClose }) {
  const toast = useToast();
  const cancellation = useCollaborationAction(collaborationId, 'cancel');
  const form = useAppForm({
    schema: cancellationSchema,
    defaultValues: { reason: '' },
    confirmLeave: false,
    async onSubmit(values) {
      await cancellation.send(values);
      toast.success('Collaboration cancelled');
      onClose();
    },
  });

  return (
    <Sheet
      visible={visible}
      title="Cancel this collaboration?"
      onClose={onClose}
      footer={
        <Button
          label="Cancel collaboration"
          variant="destructive"
          loading={form.isSubmitting}
          requiresConnection
          onPress={form.submit}
        />
      }
    >
      <Text muted>This can’t be undone. {otherName} will see your reason.</Text>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        multiline
        placeholder="A sentence or two is enough"
        maxLength={getLimit('CancellationInput', 'reason')}
      />
    </Sheet>
  );
}
