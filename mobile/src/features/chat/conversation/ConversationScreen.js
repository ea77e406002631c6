import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider, ErrorState, OfflineBanner, StackScreen } from '../../../components';
import { createStyles } from '../../../theme';
import { useConversation } from '../queries';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { PinnedCollaboration } from './PinnedCollaboration';
import { Thread } from './Thread';

const UNAVAILABLE_STATUSES = [403, 404];

function Conversation({ conversationId }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { conversation, error } = useConversation(conversationId);
  const [sendCount, setSendCount] = useState(0);

  if (UNAVAILABLE_STATUSES.includes(error?.status)) {
    return (
      <StackScreen title="Conversation">
        <ErrorState error={error} />
      </StackScreen>
    );
  }

  return (
    // The composer's padding for the home indicator goes under the keyboard, hence the offset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ConversationHeader conversation={conversation} />
      <OfflineBanner message="Offline. Messages send when you reconnect." />
      {conversation?.collaboration && (
        <PinnedCollaboration collaboration={conversation.collaboration} />
      )}
      <Divider />
      <Thread
        conversationId={conversationId}
        peerName={conversation?.peer.name}
        sendCount={sendCount}
      />
      <Composer
        conversationId={conversationId}
        restriction={conversation?.sendRestriction}
        onSend={() => setSendCount((count) => count + 1)}
      />
    </KeyboardAvoidingView>
  );
}

export function ConversationScreen() {
  const { id } = useLocalSearchParams();
  return <Conversation key={id} conversationId={id} />;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
