import { useState } from 'react';

import { Button, Column, Notice, Sheet, StackScreen } from '../../../components';
import { getUnavailableReason } from '../status';
import { EntryCard } from './EntryCard';

/** The screen around a `useEntryForm` form. Newer entries must be read before it can be sent. */
export function EntryFormScreen({ collaboration, form, title, submitLabel, children }) {
  const [isReading, setIsReading] = useState(false);

  function handleFinishReading() {
    form.markEntriesSeen();
    setIsReading(false);
  }

  const footer =
    form.unseenEntries.length > 0 ? (
      <>
        <Notice
          role="alert"
          tone="warning"
          message="There’s an update since you started. Your draft is kept."
        />
        <Button label="Read the update" onPress={() => setIsReading(true)} />
      </>
    ) : (
      <Button
        label={submitLabel}
        loading={form.isSubmitting}
        disabledReason={form.isAllowed ? undefined : getUnavailableReason(collaboration)}
        requiresConnection
        onPress={form.submit}
      />
    );

  return (
    <StackScreen title={title} footer={footer} offlineMessage="Offline. Reconnect to send this.">
      {children}
      <Sheet
        visible={isReading}
        title="New in the history"
        footer={<Button label="Back to my draft" onPress={handleFinishReading} />}
        onClose={handleFinishReading}
      >
        <Column gap="md">
          {form.unseenEntries.map((entry) => (
            <EntryCard key={entry.id} collaboration={collaboration} entry={entry} />
          ))}
        </Column>
      </Sheet>
    </StackScreen>
  );
}
