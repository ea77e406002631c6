import { router } from 'expo-router';

import { Avatar, Button, Card, Column, Row, Text } from '../../components';
import { formatBrandDetails, formatCreatorDetails } from '../../lib';
import { canEditProfile } from '../navigation';

function getIdentity({ role, email, creatorProfile, brand }) {
  if (creatorProfile) {
    const { displayName, avatar, bio } = creatorProfile;
    const details = formatCreatorDetails(creatorProfile);
    return { name: displayName, image: avatar, details, description: bio };
  }
  if (brand) {
    const { name, logo, description } = brand;
    return { name, image: logo, details: formatBrandDetails(brand), description };
  }
  return { name: role === 'reviewer' ? 'Community team' : 'New member', details: email };
}

/** The user's own picture, name and description. `compact` is smaller and omits the description. */
export function ProfileCard({ account, compact = false }) {
  const { name, image, details, description } = getIdentity(account);
  return (
    <Card>
      <Column gap="lg">
        <Row gap={compact ? 'md' : 'lg'}>
          <Avatar
            name={name}
            image={image}
            kind={account.brand ? 'brand' : 'creator'}
            size={compact ? 48 : 72}
          />
          <Column flex={1}>
            <Text variant={compact ? 'cardTitle' : 'section'}>{name}</Text>
            <Text variant="bodySmall" muted>
              {details}
            </Text>
          </Column>
        </Row>
        {description && !compact ? <Text>{description}</Text> : null}
        {canEditProfile(account) && (
          <Button
            compact
            variant="secondary"
            icon="pencil-outline"
            label="Edit profile"
            onPress={() => router.push('/edit-profile')}
          />
        )}
      </Column>
    </Card>
  );
}
