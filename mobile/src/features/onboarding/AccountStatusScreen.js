import { router } from 'expo-router';

import { useAccount, useAccountQuery } from '../../auth';
import { Button, Card, Column, IconCircle, StackScreen, Text } from '../../components';
import { ProfileCard } from '../profile';
import { PageHeading } from './PageHeading';
import { ProfileButton } from './ProfileButton';
import { ResubmitButton } from './ResubmitButton';
import { ReviewSteps } from './ReviewSteps';

const STATUSES = {
  pending: {
    icon: 'timer-sand',
    color: 'accentText',
    title: 'Your application is in review',
    message: 'A person on our team reads every one. There’s no need to keep the app open.',
  },
  rejected: {
    icon: 'email-open-outline',
    color: 'warning',
    title: 'Not this time',
    message: 'We couldn’t approve your application. You can update your profile and apply again.',
  },
  suspended: {
    icon: 'account-lock-outline',
    color: 'error',
    title: 'Your account is suspended',
    message: 'You can’t use Staytale for now. If you think this is a mistake, get in touch.',
  },
};

function StatusAction({ account }) {
  if (account.status === 'rejected') return <ResubmitButton resubmitOn={account.resubmitOn} />;
  return <Button label="Contact support" onPress={() => router.push('/legal/support')} />;
}

/** The only screen, besides the profile, of a pending, rejected or suspended account. */
export function AccountStatusScreen() {
  const account = useAccount();
  const { refetch } = useAccountQuery();
  const { icon, color, title, message } = STATUSES[account.status];
  const isPending = account.status === 'pending';

  return (
    <StackScreen
      onBack={null}
      actions={<ProfileButton />}
      onRefresh={refetch}
      footer={!isPending && <StatusAction account={account} />}
    >
      <Column gap="xl">
        <IconCircle icon={icon} color={color} size={72} />
        <PageHeading title={title} message={message} />
        <Column gap="md">
          {isPending && <ReviewSteps account={account} />}
          {account.reviewerNote && (
            <Card>
              <Column gap="xs">
                <Text variant="label" muted>
                  A note from our team
                </Text>
                <Text selectable>{account.reviewerNote}</Text>
              </Column>
            </Card>
          )}
          <ProfileCard compact account={account} />
        </Column>
      </Column>
    </StackScreen>
  );
}
