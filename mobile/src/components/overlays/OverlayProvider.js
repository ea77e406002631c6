import { Portal } from 'react-native-paper';

import { ConfirmProvider } from './ConfirmDialog';
import { CoveredScreens } from './CoveredScreens';
import { ToastProvider } from './Toast';

/**
 * Hosts sheets, confirm dialogs and toasts, stacked in that order. A sheet's content is rendered
 * here, so it can read only the contexts provided above this component.
 */
export function OverlayProvider({ children }) {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <Portal.Host>
          <CoveredScreens>{children}</CoveredScreens>
        </Portal.Host>
      </ConfirmProvider>
    </ToastProvider>
  );
}
