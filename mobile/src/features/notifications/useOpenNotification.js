import { router, usePathname } from 'expo-router';

import { useAccount } from '../../auth';
import { getHomePath, isApproved } from '../navigation';
import { useMarkRead } from './queries';

/** A decision opens the first screen, unless a social profile is left to correct on Profile. */
function getDecisionPath(account) {
  const socialProfiles = account.creatorProfile?.socialProfiles ?? [];
  const needsCorrection =
    isApproved(account) && socialProfiles.some(({ verifiedAt }) => !verifiedAt);
  return needsCorrection ? '/profile' : getHomePath(account);
}

/** Returns the function that marks a notification as read and opens its target. */
export function useOpenNotification() {
  const account = useAccount();
  const pathname = usePathname();
  const { mutate: markRead } = useMarkRead();

  return function openNotification({ id, read, targetType, refId }) {
    // A failure leaves the notification unread, which the list shows.
    if (!read) markRead({ params: { path: { notification_id: id } } });
    if (targetType !== 'account') {
      const targetPath = `/${targetType}/${refId}`;
      if (targetPath !== pathname) router.push(targetPath);
      return;
    }
    if (router.canDismiss()) router.dismissAll();
    router.navigate(getDecisionPath(account));
  };
}
