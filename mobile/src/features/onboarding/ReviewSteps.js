import { View } from 'react-native';

import { Card, Column, Icon, Row, Text } from '../../components';
import { formatDateTime } from '../../lib';
import { createStyles, spacing } from '../../theme';

const REVIEW_DETAILS = {
  creator: 'We look at your social profiles and recent work.',
  brand: 'We check that your brand is real and ready to host.',
};

const STEP_STYLES = {
  done: { icon: 'check-circle', color: 'success', label: 'Done' },
  current: { icon: 'record-circle-outline', color: 'accentText', label: 'In progress' },
  next: { icon: 'circle-outline', color: 'outline', label: 'Next' },
};

function Step({ state, title, detail }) {
  const styles = useStyles();
  const { icon, color, label } = STEP_STYLES[state];
  const isLast = state === 'next';
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <Icon name={icon} size={22} color={color} label={label} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column flex={1} style={!isLast && styles.spaced}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodySmall" muted>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** Where a pending application stands. */
export function ReviewSteps({ account }) {
  return (
    <Card>
      <Step state="done" title="Submitted" detail={formatDateTime(account.submittedAt)} />
      <Step state="current" title="In review" detail={REVIEW_DETAILS[account.role]} />
      <Step state="next" title="Decision" detail={`We’ll email ${account.email}.`} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    backgroundColor: colors.outlineVariant,
  },
  spaced: { paddingBottom: spacing.lg },
}));
