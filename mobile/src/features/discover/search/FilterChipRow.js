import { StyleSheet } from 'react-native';

import { ChipRow } from '../../../components';
import { spacing } from '../../../theme';

/** A `ChipRow` that scrolls to the edges of the padded filter sheet. */
export function FilterChipRow({ children }) {
  return <ChipRow style={styles.row}>{children}</ChipRow>;
}

const styles = StyleSheet.create({ row: { marginHorizontal: -spacing.lg } });
