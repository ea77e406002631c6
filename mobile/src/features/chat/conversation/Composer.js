import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';

import { Button, Footer, Text, useToast } from '../../../components';
import { AttachButton } from '../attachments/AttachButton';
import { useChatEngine, useChatState } from '../ChatContext';
import { selectDraft } from '../engine';
import { MessageInput } from './MessageInput';

const RESTRICTION_MESSAGES = {
  blocked_by_you: 'You’ve blocked this account, so you can’t message it.',
  unavailable: 'This account can’t receive messages at the moment.',
  deleted: 'This account has been deleted.',
};

function RestrictionNotice({ restriction }) {
  return (
    <Footer>
      <Text variant="bodySmall" muted align="center">
        {RESTRICTION_MESSAGES[restriction]}
      </Text>
      {restriction === 'blocked_by_you' && (
        <Button
          label="Blocked accounts"
          variant="secondary"
          compact
          onPress={() => router.push('/blocked')}
        />
      )}
    </Footer>
  );
}

/** The only component that subscribes to the draft, so typing re-renders nothing else. */
export function Composer({ conversationId, restriction, onSend }) {
  const engine = useChatEngine();
  const toast = useToast();
  const draft = useChatState((state) => selectDraft(state, conversationId));

  function notifySend() {
    Haptics.selectionAsync();
    onSend();
  }

  function sendAttachment({ file, text }) {
    notifySend();
    return engine.sendMessage({ conversationId, file, text });
  }

  async function sendDraft() {
    notifySend();
    try {
      await engine.sendDraft(conversationId);
    } catch {
      toast.error('Your message couldn’t be saved for sending. Free up some space and try again.');
    }
  }

  if (restriction) return <RestrictionNotice restriction={restriction} />;
  return (
    <Footer>
      <MessageInput
        label="Message"
        value={draft}
        canSend={Boolean(draft.trim())}
        leading={<AttachButton onSend={sendAttachment} />}
        onChangeText={(text) => engine.setDraft(conversationId, text)}
        onSend={sendDraft}
      />
    </Footer>
  );
}
