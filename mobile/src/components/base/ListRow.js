import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AccessoryRow } from './AccessoryRow';
import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row with an `icon` or `leading` element, text, and a `trailing` element. With `onPress` it is a
 * button whose `trailing` defaults to a chevron; pass `trailing={null}` for none. An `accessory`
 * is an element with text of its own; see `AccessoryRow`.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  accessory,
  trailing,
  destructive = false,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const enabledColor = destructive ? 'error' : 'onSurface';
  const color = props.disabled ? 'onSurfaceVariant' : enabledColor;
  const hasChevron = trailing === undefined && Boolean(props.onPress);
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} size={22} color={color} /> : leading}
      <AccessoryRow accessory={accessory}>
        <Text variant={leading ? 'bodyStrong' : 'body'} color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" muted>
            {subtitle}
          </Text>
        ) : null}
      </AccessoryRow>
      {hasChevron ? <Icon name="chevron-right" size={22} color="onSurfaceVariant" /> : trailing}
    </Container>
  );
}

/** A card of `ListRow`s separated by dividers. */
export function ListGroup({ children, style }) {
  return (
    <Card padded={false} style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  divider: { marginLeft: spacing.lg },
});
