import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../lib';
import { spacing } from '../../theme';
import { Row } from '../base/Flex';
import { Text } from '../base/Text';

/**
 * The label above a control, and its `error` or `hint` below it.
 *
 * @param {object} props
 * @param {{count: number, limit: number}} [props.counter]
 */
export function Field({ label, optional = false, hint, error, counter, style, children, ref }) {
  const note = error ?? hint;
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {label ? (
        <Row justify="space-between">
          <Text variant="label" style={styles.fill}>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" muted>
              Optional
            </Text>
          )}
        </Row>
      ) : null}
      {children}
      {note || counter ? (
        <Row align="flex-start">
          <Text
            variant="caption"
            role={error ? 'alert' : undefined}
            color={error ? 'error' : 'onSurfaceVariant'}
            style={styles.fill}
          >
            {note}
          </Text>
          {counter && (
            <Text
              variant="caption"
              color={counter.count > counter.limit ? 'error' : 'onSurfaceVariant'}
            >
              {formatNumber(counter.count)} / {formatNumber(counter.limit)}
            </Text>
          )}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm }, fill: { flex: 1 } });
