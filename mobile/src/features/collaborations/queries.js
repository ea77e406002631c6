import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useApiMutation, useApiQuery, usePaginatedQuery } from '../../api';

const DETAIL_PATH = '/collaborations/{collaboration_id}';
// A transition also changes slots, eligibility, unread counts and a conversation's pinned state.
const AFFECTED_PATHS = [
  '/collaborations',
  '/applicants',
  '/campaigns',
  '/me/campaigns',
  '/brands',
  '/saved',
  '/conversations',
  '/travellers',
  '/notifications',
];

function getDetailParams(id) {
  return { path: { collaboration_id: id } };
}

export function useCollaborations(segment, options) {
  return usePaginatedQuery('/collaborations', { query: { segment } }, options);
}

export function useSegmentCounts() {
  return useApiQuery('/collaborations/counts');
}

/** Reads the collaboration that the route's `id` names. */
export function useRouteCollaboration() {
  const { id } = useLocalSearchParams();
  return useApiQuery(DETAIL_PATH, getDetailParams(id));
}

/** Returns a mutation whose `send(body)` performs the action at `actionPath` on `id`. */
export function useCollaborationAction(id, actionPath) {
  const queryClient = useQueryClient();
  const params = getDetailParams(id);
  const mutation = useApiMutation('post', `${DETAIL_PATH}/${actionPath}`, {
    invalidates: AFFECTED_PATHS,
    onSuccess: (detail) => queryClient.setQueryData(['get', DETAIL_PATH, { params }], detail),
  });
  return { ...mutation, send: (body) => mutation.mutateAsync({ params, body }) };
}
