import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '../../components';
import { formatDateRange } from '../../lib';

export function TravelDates({ label, startDate, endDate }) {
  return (
    <Row gap="md">
      <Icon name="calendar-blank-outline" size={22} color="onSurfaceVariant" />
      <Text style={styles.text}>
        {label} <Text variant="bodyStrong">{formatDateRange(startDate, endDate)}</Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
