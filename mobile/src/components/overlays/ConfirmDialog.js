import { createContext, useCallback, use, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { createStyles, radius, spacing } from '../../theme';
import { Button } from '../base/Button';
import { Column } from '../base/Flex';
import { Text } from '../base/Text';
import { useOverlayLayer } from './OverlayStack';

const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, destructive })`, which resolves to
 * whether the user agreed.
 */
export function useConfirm() {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }) {
  const styles = useStyles();
  const [request, setRequest] = useState(null);
  useOverlayLayer(Boolean(request));

  const confirm = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function resolveRequest(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog visible onDismiss={() => resolveRequest(false)} style={styles.dialog}>
          <View role="alertdialog" aria-label={request.title} style={styles.content}>
            <ScrollView contentContainerStyle={styles.text}>
              <Text variant="section">{request.title}</Text>
              {request.message ? <Text muted>{request.message}</Text> : null}
            </ScrollView>
            <Column gap="sm">
              <Button
                label={request.confirmLabel}
                variant={request.destructive ? 'destructive' : 'primary'}
                onPress={() => resolveRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                variant="text"
                onPress={() => resolveRequest(false)}
              />
            </Column>
          </View>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    maxHeight: '90%',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  content: {
    flexShrink: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  text: { gap: spacing.sm },
}));
