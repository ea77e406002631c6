import { Column, Text } from '../../components';

export function PageHeading({ title, message }) {
  return (
    <Column gap="sm">
      <Text variant="title">{title}</Text>
      <Text muted>{message}</Text>
    </Column>
  );
}
