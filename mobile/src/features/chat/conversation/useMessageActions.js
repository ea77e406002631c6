import { setStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';

import { useConfirm, useOpenLink, useToast } from '../../../components';
import { useChatEngine } from '../ChatContext';

/** Returns what can be done with a message. The object is stable, for memoized rows. */
export function useMessageActions() {
  const engine = useChatEngine();
  const confirm = useConfirm();
  const toast = useToast();
  const openLink = useOpenLink();

  return useMemo(
    () => ({
      openLink,

      async copyText({ text }) {
        await setStringAsync(text);
        toast.success('Message copied');
      },

      retryMessage: ({ clientId }) => engine.retryMessage(clientId),

      async deleteMessage({ clientId }) {
        const isConfirmed = await confirm({
          title: 'Delete this message?',
          message: 'It hasn’t been sent, and will be removed from this phone.',
          confirmLabel: 'Delete message',
          destructive: true,
        });
        if (!isConfirmed) return;
        const isUnsent = () =>
          engine.store.getState().queue.some((queued) => queued.clientId === clientId);
        const wasUnsent = isUnsent();
        engine.deleteMessage(clientId);
        // The connection may have returned while the dialog was open.
        if (!wasUnsent || isUnsent()) toast.error('That message is already on its way.');
      },
    }),
    [engine, confirm, toast, openLink],
  );
}
