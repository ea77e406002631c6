import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api';
import { Button, Row } from '../../../components';
import { NoteSheet } from '../NoteSheet';

/**
 * A card's two decisions, each a useDecision result with a `label` and optional `variant`.
 * `refusal` also has the `prompt` of its NoteSheet.
 */
export function DecisionButtons({ name, refusal, acceptance }) {
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Row wrap align="flex-start">
      <Button
        variant={refusal.variant ?? 'secondary'}
        label={refusal.label}
        disabled={!isOnline || acceptance.isBusy || refusal.isBusy}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <Button
        requiresConnection
        variant={acceptance.variant}
        label={acceptance.label}
        loading={acceptance.isBusy}
        disabled={refusal.isBusy}
        onPress={acceptance.submit}
        style={styles.button}
      />
      <NoteSheet
        visible={isSheetVisible}
        prompt={refusal.prompt}
        name={name}
        decision={refusal}
        onClose={() => setIsSheetVisible(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
