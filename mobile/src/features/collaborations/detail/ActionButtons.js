import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api';
import { Button, Row, Text, useIsNarrow } from '../../../components';

/** The footer's `actions`, most important first. The first is accented on the user's turn. */
export function ActionButtons({ actions, isOwnTurn, acceptRestriction }) {
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  const isBusy = actions.some((action) => action.loading);
  const note = isOnline ? acceptRestriction : 'Needs a connection';
  const buttons = actions.map(({ name, label, loading, onPress }, index) => (
    <Button
      key={name}
      label={label}
      variant={isOwnTurn && index === 0 ? 'primary' : 'secondary'}
      compact={isNarrow}
      loading={loading}
      disabled={
        !isOnline || (isBusy && !loading) || (name === 'accept' && Boolean(acceptRestriction))
      }
      onPress={onPress}
      style={styles.button}
    />
  ));

  return (
    <>
      <Row wrap>{buttons.reverse()}</Row>
      {note ? (
        <Text variant="caption" muted align="center">
          {note}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
