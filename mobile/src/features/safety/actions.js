import { router } from 'expo-router';

/** Returns the `ActionSheet` action that opens the report form for a target. */
export function createReportAction(targetType, targetId) {
  return {
    label: `Report ${targetType}`,
    icon: 'flag-outline',
    requiresConnection: true,
    onPress: () => router.push({ pathname: '/report', params: { targetType, targetId } }),
  };
}

/** Returns the `ActionSheet` action that opens the confirmation for blocking a user of `role`. */
export function createBlockAction(role, { userId, name }) {
  return {
    label: `Block ${role}`,
    icon: 'cancel',
    destructive: true,
    requiresConnection: true,
    onPress: () => router.push({ pathname: '/block', params: { userId, name } }),
  };
}
