import { z } from 'zod';

import { getLimit, getSchema } from '../../api';
import { Button, Chip, Column, Row, Sheet, Text, TextField, useAppForm } from '../../components';

const noteSchema = z.object({
  note: z
    .string()
    .trim()
    .min(1, 'Add a note, so they know why.')
    .pipe(getSchema('ReviewerNoteInput').shape.note),
});

/**
 * Asks for the note that a refusal requires, then sends `decision` with it. `prompt` is one of
 * notePrompts.js. A closed sheet keeps its text.
 */
export function NoteSheet({ visible, prompt, name, decision, onClose }) {
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: { note: '' },
    confirmLeave: false,
    async onSubmit(body) {
      await decision.send(body);
      onClose();
    },
  });

  function appendTemplate(text) {
    const note = `${form.getValues('note').trim()} ${text}`.trim();
    form.setValue('note', note, { shouldValidate: true });
  }

  return (
    <Sheet
      visible={visible}
      title={prompt.formatTitle(name)}
      onClose={onClose}
      footer={
        <Button
          requiresConnection
          variant="destructive"
          label={prompt.confirmLabel}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Column gap="lg">
        <Text muted>{prompt.message}</Text>
        <TextField
          multiline
          control={form.control}
          name="note"
          label="Note"
          placeholder="Write a note, or start from a reason below"
          maxLength={getLimit('ReviewerNoteInput', 'note')}
        />
        <Row wrap style={{ rowGap: 0 }}>
          {Object.entries(prompt.templates).map(([label, text]) => (
            <Chip key={label} icon="plus" label={label} onPress={() => appendTemplate(text)} />
          ))}
        </Row>
      </Column>
    </Sheet>
  );
}
