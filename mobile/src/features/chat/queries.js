import { useApiQuery, usePaginatedQuery } from '../../api';
import { useAccount } from '../../auth';

/** Reviewers have no conversations. */
function useHasInbox() {
  return useAccount().role !== 'reviewer';
}

export function useInboxQuery() {
  return usePaginatedQuery('/conversations', {}, { enabled: useHasInbox() });
}

export function useInboxSearchQuery(search) {
  return usePaginatedQuery(
    '/conversations',
    { query: { search } },
    { enabled: Boolean(search), gcTime: 0, meta: { persist: false } },
  );
}

export function useUnreadMessageCount() {
  const { data } = useApiQuery('/conversations/unread-count', {}, { enabled: useHasInbox() });
  return data?.count ?? 0;
}

/** Returns the conversation, or its inbox row until that has loaded, and the request's `error`. */
export function useConversation(conversationId) {
  const { items: inboxRows } = useInboxQuery();
  const { data, error } = useApiQuery(
    '/conversations/{conversation_id}',
    { path: { conversation_id: conversationId } },
    { staleTime: 0 },
  );
  return { conversation: data ?? inboxRows.find(({ id }) => id === conversationId), error };
}

export function useAttachmentsQuery(conversationId, kind) {
  return usePaginatedQuery('/conversations/{conversation_id}/attachments', {
    path: { conversation_id: conversationId },
    query: { kind },
  });
}
