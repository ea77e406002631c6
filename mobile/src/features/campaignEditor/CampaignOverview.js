import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  CampaignCover,
  Card,
  Column,
  getFieldErrorMessage,
  Icon,
  ListGroup,
  Notice,
  Row,
  StatusChip,
  Text,
  Touchable,
} from '../../components';
import { CAMPAIGN_STATES } from '../../lib';
import { spacing } from '../../theme';
import { listMissingFields } from './campaignValues';
import { STEPS } from './steps';

function StepRow({ step, values, errors, onPress }) {
  const error = step.fields.map((field) => getFieldErrorMessage(errors[field])).find(Boolean);
  const issue = error ?? listMissingFields(values, step.fields)[0]?.message;
  const issueColor = error ? 'error' : 'warning';
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon
        name={issue ? 'alert-circle-outline' : step.icon}
        size={22}
        color={issue ? issueColor : 'onSurface'}
      />
      <Column flex={1}>
        <Text variant="bodyStrong">{step.label}</Text>
        <Text variant="caption" color={issue ? issueColor : 'onSurfaceVariant'} numberOfLines={2}>
          {issue ?? step.summarize(values)}
        </Text>
      </Column>
      <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
    </Touchable>
  );
}

/** The campaign's card above a row for each step, which shows its summary or what it lacks. */
export function CampaignOverview({ form: { control }, campaign, cover, onOpenStep }) {
  const values = useWatch({ control });
  const { errors } = useFormState({ control });
  return (
    <Column gap="lg">
      <Card padded={false}>
        <CampaignCover
          cover={cover}
          services={values.services}
          thumbnail={false}
          style={styles.cover}
        />
        <Row style={styles.caption}>
          <Text variant="cardTitle" style={styles.title}>
            {values.title.trim() || 'Untitled campaign'}
          </Text>
          <StatusChip {...CAMPAIGN_STATES[campaign.state]} />
        </Row>
      </Card>
      <ListGroup>
        {STEPS.map((step, index) => (
          <StepRow
            key={step.label}
            step={step}
            values={values}
            errors={errors}
            onPress={() => onOpenStep(index)}
          />
        ))}
      </ListGroup>
      {campaign.state !== 'draft' && (
        <Notice
          tone="neutral"
          message="Creators who have already applied or been invited keep the terms they saw."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.2 },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
