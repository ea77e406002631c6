import Constants from 'expo-constants';
import { router } from 'expo-router';

import { useAccount } from '../../auth';
import { Column, ListGroup, ListRow, Section, Text } from '../../components';
import { SocialProfileList } from '../creators';
import { isApproved } from '../navigation';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { ProfileCard } from './ProfileCard';

const SAVED_LINK = {
  icon: 'bookmark-outline',
  title: 'Saved campaigns and brands',
  href: '/saved',
};
const BLOCKED_LINK = { icon: 'cancel', title: 'Blocked accounts', href: '/blocked' };
const MEMBER_LINKS_BY_ROLE = { creator: [SAVED_LINK, BLOCKED_LINK], brand: [BLOCKED_LINK] };

const HELP_LINKS = [
  { icon: 'lifebuoy', title: 'Help and support', href: '/legal/support' },
  { icon: 'file-document-outline', title: 'Terms of use', href: '/legal/terms' },
  { icon: 'shield-lock-outline', title: 'Privacy notice', href: '/legal/privacy' },
];

function LinkGroup({ links }) {
  return (
    <ListGroup>
      {links.map(({ href, ...row }) => (
        <ListRow key={href} {...row} onPress={() => router.push(href)} />
      ))}
    </ListGroup>
  );
}

/** The profile and settings. An account that is not approved gets no links into the tabs. */
export function ProfileContent() {
  const account = useAccount();
  const memberLinks = isApproved(account) && MEMBER_LINKS_BY_ROLE[account.role];
  return (
    <Column gap="xl">
      <Column gap="md">
        <ProfileCard account={account} />
        {memberLinks && <LinkGroup links={memberLinks} />}
      </Column>
      {account.creatorProfile && (
        <Section title="Social profiles">
          <SocialProfileList socialProfiles={account.creatorProfile.socialProfiles} />
        </Section>
      )}
      <AppearanceSection />
      <Section title="Help and legal">
        <LinkGroup links={HELP_LINKS} />
      </Section>
      <AccountSection />
      <Text variant="caption" muted align="center">
        Staytale {Constants.expoConfig?.version}
      </Text>
    </Column>
  );
}
