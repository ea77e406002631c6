import { Button, Column, StackScreen } from '../../components';

/** The frame that the creator and brand forms share. `header` precedes the fields. */
export function ProfileFormScreen({ form, title, submitLabel, header, children }) {
  return (
    <StackScreen
      title={title}
      offlineMessage="Offline. Reconnect to save."
      footer={
        <Button
          requiresConnection
          label={submitLabel}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Column gap="xl">
        {header}
        {children}
      </Column>
    </StackScreen>
  );
}
