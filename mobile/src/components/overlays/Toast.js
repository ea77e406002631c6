import * as Haptics from 'expo-haptics';
import { createContext, use, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme';
import { Row } from '../base/Flex';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { useKeyboardHeight } from '../layout/useKeyboardHeight';
import { getErrorMessage } from '../states/getErrorMessage';

// Clears a tab bar or a footer.
const BOTTOM_OFFSET = 76;

const KINDS = {
  success: {
    icon: 'check-circle',
    durationMs: 3000,
    haptic: Haptics.NotificationFeedbackType.Success,
  },
  error: { icon: 'alert-circle', durationMs: 6000, haptic: Haptics.NotificationFeedbackType.Error },
};

const ToastContext = createContext(null);

/**
 * Returns `{ success(message, action?), error(errorOrMessage, action?) }`. Each shows a toast and
 * gives a haptic. `action` is `{ label, onPress }`.
 */
export function useToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }) {
  const bottomInset = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  const [toast, setToast] = useState(null);

  const api = useMemo(() => {
    function showToast(kind, message, action) {
      Haptics.notificationAsync(kind.haptic);
      AccessibilityInfo.announceForAccessibility(message);
      setToast((previous) => ({
        ...kind,
        message,
        action,
        isVisible: true,
        key: (previous?.key ?? 0) + 1,
      }));
    }
    return {
      success: (message, action) => showToast(KINDS.success, message, action),
      error: (error, action) =>
        showToast(KINDS.error, typeof error === 'string' ? error : getErrorMessage(error), action),
    };
  }, []);

  return (
    <ToastContext value={api}>
      {children}
      {toast && (
        <Snackbar
          key={toast.key}
          visible={toast.isVisible}
          duration={toast.durationMs}
          action={toast.action}
          onDismiss={() => setToast((current) => ({ ...current, isVisible: false }))}
          wrapperStyle={{ bottom: BOTTOM_OFFSET, paddingBottom: bottomInset }}
          style={styles.toast}
        >
          <Row>
            <Icon name={toast.icon} color="background" />
            <Text variant="label" color="background" style={styles.message}>
              {toast.message}
            </Text>
          </Row>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing.lg, borderRadius: radius.control },
  message: { flex: 1 },
});
