import { StyleSheet } from 'react-native';

import { ProgressBar, Row, Text } from '../../components';
import { formatCount } from '../../lib';

export function SlotProgress({ campaign: { slots, slotsUsed }, style }) {
  return (
    <Row gap="md" style={style}>
      <Text variant="caption" muted>
        {slotsUsed} of {formatCount(slots, 'slot')} filled
      </Text>
      <ProgressBar label="Slots filled" progress={slotsUsed / slots} style={styles.bar} />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1 } });
