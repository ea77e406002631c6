import { useEffect } from 'react';

import { ActionSheet } from '../../../components';
import { createReportAction } from '../../safety';
import { findLinks } from './links';

const MAX_LINK_COUNT = 3;

/** A screen reader cannot reach a link inside a bubble, so the menu lists them too. */
function listLinkActions(text, actions) {
  const hrefsByText = new Map(findLinks(text).map(({ value, href }) => [value, href]));
  return [...hrefsByText].slice(0, MAX_LINK_COUNT).map(([value, href]) => ({
    label: `Open ${value}`,
    icon: 'open-in-new',
    onPress: () => actions.openLink(href),
  }));
}

/** Lists the menu entries of a thread row. */
function listMenuActions({ message, isOwn, status }, actions) {
  const isDeletable = status === 'queued' || status === 'failed';
  return [
    message.text && {
      label: 'Copy text',
      icon: 'content-copy',
      onPress: () => actions.copyText(message),
    },
    ...listLinkActions(message.text, actions),
    message.errorMessage && {
      label: 'Retry',
      icon: 'refresh',
      onPress: () => actions.retryMessage(message),
    },
    isDeletable && {
      label: 'Delete',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => actions.deleteMessage(message),
    },
    !isOwn && createReportAction('message', message.id),
  ].filter(Boolean);
}

/** The long-press menu of `row`; hidden without one, or when nothing applies to it. */
export function MessageMenu({ row, actions, onClose }) {
  const menuActions = row ? listMenuActions(row, actions) : [];
  // A message that is sent while its menu is open may have no action left.
  const hasNoActions = Boolean(row) && menuActions.length === 0;
  useEffect(() => {
    if (hasNoActions) onClose();
  }, [hasNoActions, onClose]);
  return (
    <ActionSheet
      visible={menuActions.length > 0}
      title="Message options"
      actions={menuActions}
      onClose={onClose}
    />
  );
}
