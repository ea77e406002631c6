import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getLimit, getSchema } from '../../../api';
import {
  Button,
  Column,
  IconButton,
  navigateBack,
  Section,
  StackScreen,
  Text,
  TextField,
  useAppForm,
  useToast,
} from '../../../components';
import { formatPlatforms } from '../../../lib';
import { CollaborationLoader } from '../CollaborationLoader';
import { useCollaborationAction } from '../queries';
import { getUnavailableReason } from '../status';
import { ContentLinks } from './ContentLinks';
import { extractUrls, formatPostUrl } from './postUrls';

const TITLE = 'Post links';
const contentSchema = getSchema('PostedContentInput');
const MAX_URL_COUNT = getLimit('PostedContentInput', 'postUrls', 'maxItems');

function ContentForm({ collaboration }) {
  const { id, terms, postUrls, allowedActions } = collaboration;
  const toast = useToast();
  const posting = useCollaborationAction(id, 'post-content');
  const form = useAppForm({
    schema: contentSchema,
    defaultValues: {
      postUrls: [...postUrls.map(formatPostUrl), ''].slice(0, MAX_URL_COUNT),
    },
    async onSubmit(values) {
      await posting.send(values);
      toast.success('Links sent');
      navigateBack();
    },
  });
  const rows = useWatch({ control: form.control, name: 'postUrls' });

  function setRows(nextRows) {
    form.clearErrors();
    form.setValue('postUrls', nextRows, { shouldDirty: true });
  }

  // The rows change first, so that the index of each field error names a visible row.
  function handleSubmit() {
    const urls = extractUrls(rows);
    setRows(urls.length > 0 ? urls : ['']);
    form.submit();
  }

  return (
    <StackScreen
      title={TITLE}
      offlineMessage="Offline. Reconnect to send your links."
      footer={
        <Button
          label="Send links"
          loading={form.isSubmitting}
          disabledReason={
            allowedActions.includes('post_content')
              ? undefined
              : getUnavailableReason(collaboration)
          }
          requiresConnection
          onPress={handleSubmit}
        />
      }
    >
      <Text muted>
        Paste the link to each live post on {formatPlatforms(terms.platforms)}. One is enough for
        now, and you can add the rest later.
      </Text>
      <Column gap="md">
        {rows.map((_, index) => (
          <TextField
            key={index}
            control={form.control}
            name={`postUrls.${index}`}
            label={`Link ${index + 1}`}
            icon="link-variant"
            placeholder="Paste a link"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            trailing={
              rows.length > 1 && (
                <IconButton
                  icon="minus-circle-outline"
                  label={`Remove link ${index + 1}`}
                  variant="plain"
                  color="onSurfaceVariant"
                  size={20}
                  onPress={() => setRows(rows.filter((__, rowIndex) => rowIndex !== index))}
                />
              )
            }
          />
        ))}
        {rows.length < MAX_URL_COUNT && (
          <Button
            variant="link"
            icon="plus"
            label="Add another link"
            onPress={() => setRows([...rows, ''])}
            style={styles.add}
          />
        )}
      </Column>
      <Section title="What you agreed">
        <ContentLinks collaboration={collaboration} />
      </Section>
    </StackScreen>
  );
}

export function ContentScreen() {
  return (
    <CollaborationLoader title={TITLE}>
      {(collaboration) => <ContentForm collaboration={collaboration} />}
    </CollaborationLoader>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start' } });
