import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';

import { useAccount, useSignOut } from '../../auth';
import { ListGroup, ListRow, Section, useConfirm } from '../../components';
import { formatCount } from '../../lib';
import { countQueuedMessages } from '../chat';

async function getUnsentMessageWarning(userId) {
  const unsentCount = await countQueuedMessages({ storage: AsyncStorage, userId });
  const countText = formatCount(unsentCount, 'message hasn’t', 'messages haven’t');
  return unsentCount > 0 ? `${countText} been sent yet and will be deleted.` : null;
}

export function AccountSection() {
  const { id: userId, email } = useAccount();
  const signOut = useSignOut();
  const confirm = useConfirm();

  async function handleSignOut() {
    const warning = await getUnsentMessageWarning(userId);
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
