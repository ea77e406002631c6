import { router } from 'expo-router';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Button, Icon, Row, Text } from '../../../components';
import { spacing } from '../../../theme';

const MAX_REASONS_SCREEN_FRACTION = 0.25;

const COLLABORATION_TEXTS = {
  applied: { message: 'You’ve applied for this campaign.', action: 'View application' },
  requested: { message: 'The brand has invited you to this campaign.', action: 'View request' },
};
const ACTIVE_TEXTS = {
  message: 'You’re collaborating on this campaign.',
  action: 'View collaboration',
};

function Reason({ message, isPositive }) {
  return (
    <Row align="flex-start">
      <Icon
        name={isPositive ? 'check-circle-outline' : 'alert-circle-outline'}
        color={isPositive ? 'success' : 'warning'}
      />
      <Text variant="bodySmall" style={styles.fill}>
        {message}
      </Text>
    </Row>
  );
}

/** Apply, with every reason why it is disabled and a link to the creator's own collaboration. */
export function ApplyFooter({ campaign, loading, onApply }) {
  const { height } = useWindowDimensions();
  const { collaboration, ineligibilityReasons } = campaign;
  const texts = collaboration && (COLLABORATION_TEXTS[collaboration.state] ?? ACTIVE_TEXTS);
  const isEligible = ineligibilityReasons.length === 0;

  return (
    <>
      {!isEligible && (
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight: height * MAX_REASONS_SCREEN_FRACTION }}
          contentContainerStyle={styles.reasons}
        >
          {ineligibilityReasons.map(({ code, message }) =>
            code === 'already_collaborating' && texts ? (
              <Reason key={code} isPositive message={texts.message} />
            ) : (
              <Reason key={code} message={message} />
            ),
          )}
        </ScrollView>
      )}
      <Row align="flex-start">
        <Button
          label="Apply"
          disabled={!isEligible}
          requiresConnection={isEligible}
          loading={loading}
          onPress={onApply}
          style={styles.fill}
        />
        {collaboration && (
          <Button
            label={texts.action}
            onPress={() => router.push(`/collaboration/${collaboration.id}`)}
            style={styles.wide}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.xs, paddingBottom: spacing.xs },
  fill: { flex: 1 },
  wide: { flex: 2 },
});
