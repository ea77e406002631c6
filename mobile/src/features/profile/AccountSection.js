import { router } from 'expo-router';

import { useAccount, useSession, useSignOut } from '../../auth';
import { ListGroup, ListRow, Section, useConfirm } from '../../components';

export function AccountSection() {
  const { email } = useAccount();
  const warning = useSession((session) => session.signOutWarning);
  const signOut = useSignOut();
  const confirm = useConfirm();

  async function handleSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: warning ?? `To sign back in, you’ll need a code sent to ${email}.`,
      confirmLabel: 'Sign out',
      destructive: Boolean(warning),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Section title="Account">
      <ListGroup>
        <ListRow icon="email-outline" title="Email" subtitle={email} />
        <ListRow icon="logout" title="Sign out" trailing={null} onPress={handleSignOut} />
        <ListRow
          destructive
          icon="trash-can-outline"
          title="Delete account"
          onPress={() => router.push('/delete-account')}
        />
      </ListGroup>
    </Section>
  );
}
