import { router } from 'expo-router';

import {
  AccountAvatar,
  Card,
  Column,
  IconButton,
  Row,
  StatusChip,
  Text,
  useConfirm,
} from '../../../components';
import { formatCount, formatRelativeDay } from '../../../lib';
import { REPORT_REASONS } from '../../safety';
import { SUSPENSION } from '../notePrompts';
import { useDecision } from '../useDecision';
import { CardHeader } from './CardHeader';
import { DecisionButtons } from './DecisionButtons';
import { ReportedContent } from './ReportedContent';

function getTargetPath({ targetType, targetId, reportedAccount: { brandId, userId } }) {
  if (targetType === 'campaign') return `/campaign/${targetId}`;
  return brandId ? `/brand/${brandId}` : `/creator/${userId}`;
}

export function ReportCard({ item: report }) {
  const confirm = useConfirm();
  const { name } = report.reportedAccount;
  const params = { path: { report_id: report.id } };
  const dismissal = useDecision('/reviews/reports/{report_id}/dismiss', params, 'Report dismissed');
  const suspension = useDecision(
    '/reviews/reports/{report_id}/suspend',
    params,
    `${name} is suspended`,
  );

  async function handleDismiss() {
    const isConfirmed = await confirm({
      title: 'Dismiss this report?',
      message: `It closes for good, and nothing changes for ${name}.`,
      confirmLabel: 'Dismiss report',
    });
    if (isConfirmed) await dismissal.submit();
  }

  return (
    <Card role="group" aria-label={name}>
      <CardHeader
        avatar={<AccountAvatar account={report.reportedAccount} />}
        name={name}
        details={`Reported ${formatRelativeDay(report.createdAt)}`}
        action={
          <IconButton
            icon="chevron-right"
            label={report.targetType === 'campaign' ? 'View the campaign' : `View ${name}`}
            onPress={() => router.push(getTargetPath(report))}
          />
        }
      />
      <Row wrap>
        <StatusChip tone="error" icon="flag-outline" label={REPORT_REASONS[report.reason].label} />
        {report.reportCount > 1 && (
          <StatusChip
            tone="warning"
            label={`${formatCount(report.reportCount, 'report')} in all`}
          />
        )}
      </Row>
      <Column gap="xs">
        {report.comment ? <Text>“{report.comment}”</Text> : null}
        <Text variant="caption" muted>
          From {report.reporter.name}
        </Text>
      </Column>
      <ReportedContent report={report} />
      <DecisionButtons
        name={name}
        refusal={{ ...suspension, label: 'Suspend', variant: 'destructive', prompt: SUSPENSION }}
        acceptance={{ ...dismissal, label: 'Dismiss', variant: 'secondary', submit: handleDismiss }}
      />
    </Card>
  );
}
