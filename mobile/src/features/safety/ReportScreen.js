import * as Haptics from 'expo-haptics';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { ApiError, getLimit, getSchema, useApiMutation } from '../../api';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  navigateBack,
  StackScreen,
  Text,
  TextField,
  useAppForm,
} from '../../components';
import { REPORT_REASONS, REPORT_TARGETS } from './labels';
import { ReasonField } from './ReasonField';

const reportSchema = z
  .object({
    reason: z.enum(Object.keys(REPORT_REASONS), 'Choose a reason.'),
    comment: z.string().trim().pipe(getSchema('ReportInput').shape.comment),
  })
  .refine(({ reason, comment }) => reason !== 'other' || comment, {
    path: ['comment'],
    error: 'Tell us what happened.',
  });
const INVALID_LINK_ERROR = new ApiError({
  status: 404,
  code: 'not_found',
  message: 'There’s nothing to report here.',
});

function ReportSent({ receipt: { reportedAccount, canBlock } }) {
  const { userId, name } = reportedAccount;
  return (
    <StackScreen
      title="Report"
      footer={
        <Column gap="sm">
          <Button label="Done" onPress={() => navigateBack()} />
          {canBlock && (
            <Button
              variant="secondary"
              label={`Block ${name}`}
              onPress={() => router.replace({ pathname: '/block', params: { userId, name } })}
            />
          )}
        </Column>
      }
    >
      <EmptyState
        icon="shield-check-outline"
        title="Thanks for telling us"
        message={`A person on our team will review your report. ${name} won’t be told who sent it.`}
      />
    </StackScreen>
  );
}

export function ReportScreen() {
  const { targetType, targetId } = useLocalSearchParams();
  const report = useApiMutation('post', '/reports');
  const form = useAppForm({
    schema: reportSchema,
    defaultValues: { reason: null, comment: '' },
    async onSubmit(values) {
      await report.mutateAsync({ body: { targetType, targetId, ...values } });
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility('Report sent');
    },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const target = REPORT_TARGETS[targetType];

  if (report.data) return <ReportSent receipt={report.data} />;
  if (!target || !targetId) {
    return (
      <StackScreen title="Report">
        <ErrorState error={INVALID_LINK_ERROR} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title="Report"
      offlineMessage="Offline. Reconnect to send your report."
      footer={
        <Button
          requiresConnection
          label="Send report"
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Column gap="sm">
        <Text variant="headline">What’s wrong with this {target.noun}?</Text>
        <Text muted>Only our team sees your report.</Text>
      </Column>
      <ReasonField control={form.control} name="reason" />
      <TextField
        multiline
        control={form.control}
        name="comment"
        label="What happened?"
        optional={reason !== 'other'}
        maxLength={getLimit('ReportInput', 'comment')}
        hint="In danger? Call the emergency services."
      />
    </StackScreen>
  );
}
