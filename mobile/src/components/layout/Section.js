import { StyleSheet } from 'react-native';

import { Column, Row } from '../base/Flex';
import { Text } from '../base/Text';

/** A titled group of content. `action` is an element at the end of the title row. */
export function Section({ title, action, style, children }) {
  return (
    <Column gap="md" style={style}>
      <Row justify="space-between">
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
