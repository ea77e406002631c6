import { useState } from 'react';

import { useIsOnline } from '../../api';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { ListRow } from '../base/ListRow';
import { Sheet } from './Sheet';

/**
 * A sheet of actions: `{ label, icon, onPress, description?, destructive?, selected?,
 * disabledReason?, requiresConnection? }`. Falsy entries are skipped. Choosing one closes the sheet.
 */
export function ActionSheet({ visible, title, actions, onClose }) {
  const isOnline = useIsOnline();
  return (
    <Sheet visible={visible} title={title} padded={false} onClose={onClose}>
      {actions.filter(Boolean).map((action) => {
        const isAwaitingConnection = action.requiresConnection && !isOnline;
        const disabledReason = isAwaitingConnection ? 'Needs a connection' : action.disabledReason;
        return (
          <ListRow
            key={action.label}
            role={action.selected === undefined ? 'button' : 'radio'}
            aria-checked={action.selected}
            icon={action.icon}
            title={action.label}
            subtitle={disabledReason ?? action.description}
            destructive={action.destructive}
            disabled={Boolean(disabledReason)}
            trailing={action.selected ? <Icon name="check" size={22} color="accentText" /> : null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        );
      })}
    </Sheet>
  );
}

/** A three-dots button that opens an `ActionSheet`. */
export function ActionMenu({ title, actions, label = 'More options', variant = 'plain' }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label}
        variant={variant}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        visible={isVisible}
        title={title}
        actions={actions}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
