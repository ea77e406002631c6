import { useLocalSearchParams } from 'expo-router';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider, ErrorState, OfflineBanner, StackScreen } from '../../../components';
import { createStyles } from '../../../theme';
import { useConversation } from '../queries';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { PinnedCollaboration } from './PinnedCollaboration';
import { Thread } from './Thread';

/** Statuses of a link to a conversation that is malformed, missing or someone else's. */
const UNAVAILABLE_STATUSES = [403, 404];

export function ConversationScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { id: conversationId } = useLocalSearchParams();
  const { conversation, error } = useConversation(conversationId);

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
      key={conversationId}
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
      <Thread conversationId={conversationId} peerName={conversation?.peer.name} />
      <Composer conversationId={conversationId} restriction={conversation?.sendRestriction} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
