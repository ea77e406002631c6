import { router } from 'expo-router';

export function openConversation(creatorId, collaborationId) {
  const params = { creatorId, ...(collaborationId && { collaborationId }) };
  router.push({ pathname: '/conversation/start', params });
}
