import { useApiMutation, useApiQuery, usePaginatedQuery } from '../../api';

const INVALIDATION = { invalidates: ['/notifications'] };

export function useNotificationsQuery(options) {
  return usePaginatedQuery('/notifications', {}, { staleTime: 0, ...options });
}

export function useUnreadNotificationCount() {
  return useApiQuery('/notifications/unread-count').data?.count ?? 0;
}

export function useMarkRead() {
  return useApiMutation('post', '/notifications/{notification_id}/read', INVALIDATION);
}

export function useMarkAllRead() {
  return useApiMutation('post', '/notifications/read', INVALIDATION);
}
