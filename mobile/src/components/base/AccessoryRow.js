import { Column, Row } from './Flex';
import { useIsLargeText } from './fontScale';

/**
 * Fills a row with the text in `children` and an `accessory`, such as a status chip or a button.
 * Large text moves the accessory beneath the text.
 */
export function AccessoryRow({ accessory, children }) {
  const isLargeText = useIsLargeText();
  if (!accessory) return <Column flex={1}>{children}</Column>;
  return isLargeText ? (
    <Column flex={1} gap="sm">
      <Column>{children}</Column>
      {accessory}
    </Column>
  ) : (
    <Row flex={1} gap="md">
      <Column flex={1}>{children}</Column>
      {accessory}
    </Row>
  );
}
