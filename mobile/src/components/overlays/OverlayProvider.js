import { Portal } from 'react-native-paper';

import { ConfirmProvider } from './ConfirmDialog';
import { OverlayStackProvider, ScreenLayer } from './OverlayStack';
import { ToastProvider } from './Toast';

/**
 * Hosts sheets, confirm dialogs and toasts, stacked in that order. A sheet's content is rendered
 * here, so it can read only the contexts provided above this component.
 */
export function OverlayProvider({ children }) {
  return (
    <ToastProvider>
      <OverlayStackProvider>
        <ConfirmProvider>
          <Portal.Host>
            <ScreenLayer>{children}</ScreenLayer>
          </Portal.Host>
        </ConfirmProvider>
      </OverlayStackProvider>
    </ToastProvider>
  );
}
