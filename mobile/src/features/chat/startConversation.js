import { router } from 'expo-router';

/**
 * Opens the conversation with a brand or a creator, which is created if it does not exist.
 *
 * @param {{brandId?: string, creatorId?: string, collaborationId?: string}} params
 */
export function startConversation(params) {
  router.push({ pathname: '/conversation/start', params });
}
