function createSampleNotification(index) {
  return {
    id: `fake-notification-${index}`,
    type: 'decision',
    targetType: 'account',
    refId: 'fake-account',
    title: `Sample notification ${index}`,
    body: 'Sent by the local timer.',
    read: false,
    createdAt: new Date().toISOString(),
  };
}

/**
 * Creates a PushGateway that emits `createNotification(index)` every `intervalMs`.
 * @returns {import('../../src/adapters/pushGateway').PushGateway}
 */
export function createFakePushGateway({
  intervalMs = 20_000,
  createNotification = createSampleNotification,
} = {}) {
  return {
    register: async () => 'fake-push-token',
    onReceive(listener) {
      let index = 0;
      const timer = setInterval(() => listener(createNotification(++index)), intervalMs);
      return () => clearInterval(timer);
    },
  };
}
