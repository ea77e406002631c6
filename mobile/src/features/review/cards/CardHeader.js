import { AccessoryRow, Row, Text } from '../../../components';

/** `avatar`, `status` and `action` are elements around the name and its `details`. */
export function CardHeader({ avatar, name, details, status, action }) {
  return (
    <Row gap="md">
      {avatar}
      <AccessoryRow accessory={status}>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="caption" muted>
          {details}
        </Text>
      </AccessoryRow>
      {action}
    </Row>
  );
}
