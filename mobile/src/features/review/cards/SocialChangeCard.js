import { router } from 'expo-router';
import { useState } from 'react';

import { AccountAvatar, ActionMenu, Card, Row, StatusChip } from '../../../components';
import { formatNumber, formatRelativeDay, PLATFORMS } from '../../../lib';
import { SOCIAL_PROFILE_REFUSAL, SUSPENSION } from '../notePrompts';
import { NoteSheet } from '../NoteSheet';
import { useDecision } from '../useDecision';
import { CardHeader } from './CardHeader';
import { DecisionButtons } from './DecisionButtons';
import { SocialProfileTile } from './LinkTile';

/** Returns StatusChip props for each difference from the last verified values. */
function listChanges({ socialProfile, previousHandle, previousFollowers }) {
  if (previousHandle === null) return [{ tone: 'info', icon: 'plus', label: 'Not verified yet' }];
  return [
    previousHandle !== socialProfile.handle && { tone: 'warning', label: `Was @${previousHandle}` },
    previousFollowers !== socialProfile.followers && {
      tone: 'warning',
      icon: socialProfile.followers > previousFollowers ? 'trending-up' : 'trending-down',
      label: `Was ${formatNumber(previousFollowers)}`,
    },
  ].filter(Boolean);
}

function CreatorMenu({ account: { userId, name } }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const suspension = useDecision(
    '/reviews/accounts/{user_id}/suspend',
    { path: { user_id: userId } },
    `${name} is suspended`,
  );
  const actions = [
    {
      label: 'View creator',
      icon: 'account-outline',
      onPress: () => router.push(`/creator/${userId}`),
    },
    {
      label: 'Suspend',
      icon: 'account-cancel-outline',
      destructive: true,
      requiresConnection: true,
      onPress: () => setIsSheetVisible(true),
    },
  ];
  return (
    <>
      <ActionMenu title={name} label={`More options for ${name}`} actions={actions} />
      <NoteSheet
        visible={isSheetVisible}
        prompt={SUSPENSION}
        name={name}
        decision={suspension}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function SocialChangeCard({ item }) {
  const { account, socialProfile, changedAt } = item;
  const platformName = PLATFORMS[socialProfile.platform].label;
  const params = { path: { social_profile_id: socialProfile.id }, query: { changedAt } };
  const verification = useDecision(
    '/reviews/social-profiles/{social_profile_id}/verify',
    params,
    `${platformName} profile verified`,
  );
  const refusal = useDecision(
    '/reviews/social-profiles/{social_profile_id}/decline',
    params,
    'Left unverified',
  );
  return (
    <Card role="group" aria-label={account.name}>
      <CardHeader
        avatar={<AccountAvatar account={account} />}
        name={account.name}
        details={`Updated ${platformName} ${formatRelativeDay(changedAt)}`}
        action={<CreatorMenu account={account} />}
      />
      <SocialProfileTile profile={socialProfile} />
      <Row wrap>
        {listChanges(item).map((change) => (
          <StatusChip key={change.label} {...change} />
        ))}
      </Row>
      <DecisionButtons
        name={account.name}
        refusal={{ ...refusal, label: 'Decline', prompt: SOCIAL_PROFILE_REFUSAL }}
        acceptance={{ ...verification, label: 'Verify' }}
      />
    </Card>
  );
}
