import { Column, Row, Text } from '../../../components';

/** `avatar` and `action` are elements on either side of the name and its `details`. */
export function CardHeader({ avatar, name, details, action }) {
  return (
    <Row gap="md">
      {avatar}
      <Column flex={1}>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="caption" muted>
          {details}
        </Text>
      </Column>
      {action}
    </Row>
  );
}
