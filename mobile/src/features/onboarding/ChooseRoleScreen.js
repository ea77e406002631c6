import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount, useSession } from '../../auth';
import { Card, Column, Icon, Row, StackScreen, Text } from '../../components';
import { spacing } from '../../theme';
import { PageHeading } from './PageHeading';
import { ProfileButton } from './ProfileButton';

const ROLES = [
  {
    role: 'creator',
    title: 'I’m a creator',
    description: 'Trade content for hosted stays, dining and experiences.',
    picture: require('../../../assets/roles/creator.jpg'),
  },
  {
    role: 'brand',
    title: 'I’m a brand',
    description: 'Host reviewed creators at your hotel, restaurant or tour.',
    picture: require('../../../assets/roles/brand.jpg'),
  },
];

const openForm = (role) => router.push(`/${role}-onboarding`);

export function ChooseRoleScreen() {
  const { email } = useAccount();
  const intendedRole = useSession((session) => session.intendedRole);

  // A role chosen on Welcome skips this screen, which stays underneath for Back.
  useEffect(() => {
    if (intendedRole) openForm(intendedRole);
  }, [intendedRole]);

  return (
    <StackScreen onBack={null} actions={<ProfileButton />}>
      <Column gap="xl">
        <PageHeading
          title="How will you use Staytale?"
          message="Each account is either a creator or a brand. You can’t switch once you’ve applied."
        />
        <Column gap="md">
          {ROLES.map(({ role, title, description, picture }) => (
            <Card key={role} padded={false} onPress={() => openForm(role)}>
              <Image source={picture} accessibilityLabel="" style={styles.picture} />
              <Row style={styles.caption}>
                <Column flex={1} gap="xs">
                  <Text variant="cardTitle">{title}</Text>
                  <Text variant="bodySmall" muted>
                    {description}
                  </Text>
                </Column>
                <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
              </Row>
            </Card>
          ))}
        </Column>
        <Text variant="caption" muted align="center">
          Signed in as {email}
        </Text>
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2.3 },
  caption: { padding: spacing.lg },
});
