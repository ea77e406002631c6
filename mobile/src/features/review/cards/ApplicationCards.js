import { Avatar, Card, Column, Icon, Notice, Row, Text } from '../../../components';
import { formatBrandDetails, formatCountry, formatRelativeDay } from '../../../lib';
import { BRAND_REJECTION, CREATOR_REJECTION } from '../notePrompts';
import { useDecision } from '../useDecision';
import { CardHeader } from './CardHeader';
import { DecisionButtons } from './DecisionButtons';
import { SocialProfileTile } from './LinkTile';

function Detail({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} size={16} color="onSurfaceVariant" />
      <Column flex={1}>
        <Text selectable variant="bodySmall" muted>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

function ApplicationCard({ item, kind, name, image, details, rejectionPrompt, children }) {
  const path = { user_id: item.userId };
  const approval = useDecision(
    '/reviews/accounts/{user_id}/approve',
    { path, query: { changedAt: item.changedAt } },
    `${name} is approved`,
  );
  const rejection = useDecision(
    '/reviews/accounts/{user_id}/reject',
    { path },
    'Application rejected',
  );
  return (
    <Card role="group" aria-label={name}>
      <CardHeader
        avatar={<Avatar kind={kind} name={name} image={image} />}
        name={name}
        details={details}
      />
      {children}
      <Column gap="xs">
        <Detail icon="email-outline" text={item.email} />
        <Detail icon="clock-outline" text={`Applied ${formatRelativeDay(item.submittedAt)}`} />
      </Column>
      {item.lastRejectionNote && (
        <Notice
          tone="warning"
          icon="history"
          title="Rejected before"
          message={item.lastRejectionNote}
        />
      )}
      <DecisionButtons
        name={name}
        refusal={{ ...rejection, label: 'Reject', prompt: rejectionPrompt }}
        acceptance={{ ...approval, label: 'Approve' }}
      />
    </Card>
  );
}

export function CreatorApplicationCard({ item }) {
  const { displayName, avatar, homeCountry, bio, socialProfiles } = item.profile;
  return (
    <ApplicationCard
      item={item}
      kind="creator"
      name={displayName}
      image={avatar}
      details={formatCountry(homeCountry)}
      rejectionPrompt={CREATOR_REJECTION}
    >
      {bio ? <Text>{bio}</Text> : null}
      <Column gap="sm">
        {socialProfiles.map((profile) => (
          <SocialProfileTile key={profile.id} profile={profile} />
        ))}
      </Column>
    </ApplicationCard>
  );
}

export function BrandApplicationCard({ item }) {
  const { name, logo, description } = item.brand;
  return (
    <ApplicationCard
      item={item}
      kind="brand"
      name={name}
      image={logo}
      details={formatBrandDetails(item.brand)}
      rejectionPrompt={BRAND_REJECTION}
    >
      <Text>{description}</Text>
    </ApplicationCard>
  );
}
