import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Avatar, Column, IconButton, Row, Text, Touchable } from '../../components';
import { spacing } from '../../theme';
import { startConversation } from '../chat';

/** The top of a creator's card: a link to their page, a line of `details` and a Message button. */
export function CreatorHeader({ creator, details, collaborationId }) {
  return (
    <Row>
      <Touchable
        role="link"
        onPress={() => router.push(`/creator/${creator.id}`)}
        style={styles.link}
      >
        <Avatar name={creator.displayName} image={creator.avatar} />
        <Column flex={1}>
          <Text variant="cardTitle" numberOfLines={2}>
            {creator.displayName}
          </Text>
          <Text variant="caption" muted>
            {details}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="chat-outline"
        label={`Message ${creator.displayName}`}
        onPress={() =>
          startConversation({ creatorId: creator.id, ...(collaborationId && { collaborationId }) })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
