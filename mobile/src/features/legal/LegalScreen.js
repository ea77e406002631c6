import { format } from 'date-fns/format';
import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '../../api';
import {
  Button,
  Card,
  Column,
  QueryState,
  Row,
  Skeleton,
  SkeletonGroup,
  StackScreen,
  Text,
  useOpenLink,
} from '../../components';
import { parseDate } from '../../lib';
import { spacing } from '../../theme';

const TITLES = { terms: 'Terms of use', privacy: 'Privacy notice', support: 'Help and support' };
const SKELETON_SECTION_COUNT = 4;

function DocumentSkeleton() {
  return (
    <SkeletonGroup style={{ gap: spacing.xxl }}>
      {Array.from({ length: SKELETON_SECTION_COUNT }, (_, index) => (
        <Column key={index} gap="md">
          <Skeleton width="50%" height={20} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="70%" />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

function DocumentSection({ section: { heading, text, items } }) {
  return (
    <Column gap="sm">
      <Text variant="cardTitle" role="heading">
        {heading}
      </Text>
      {text ? <Text muted>{text}</Text> : null}
      {items.map((item) => (
        <Row key={item} gap="md" align="flex-start">
          <Text aria-hidden color="accentText">
            •
          </Text>
          <Column flex={1}>
            <Text muted>{item}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function DocumentBody({ content }) {
  return (
    <>
      <Column gap="sm">
        <Text>{content.summary}</Text>
        <Text variant="caption" muted>
          Updated {format(parseDate(content.updatedOn), 'd MMMM yyyy')}
        </Text>
      </Column>
      {content.sections.map((section) => (
        <DocumentSection key={section.heading} section={section} />
      ))}
      <Card>
        <Column gap="xs">
          <Text variant="caption" muted>
            Staytale is operated by
          </Text>
          <Text variant="cardTitle">{content.operatorName}</Text>
          <Text selectable muted>
            {content.operatorAddress}
          </Text>
          <Text selectable color="accentText">
            {content.supportEmail}
          </Text>
        </Column>
      </Card>
    </>
  );
}

export function LegalScreen() {
  const { document } = useLocalSearchParams();
  const openLink = useOpenLink();
  const query = useApiQuery('/legal/{document}', { path: { document } });
  const email = query.data?.supportEmail;
  return (
    <StackScreen
      title={TITLES[document]}
      footer={
        document === 'support' &&
        email && (
          <Button
            icon="email-outline"
            label="Email support"
            onPress={() => openLink(`mailto:${email}`, `No mail app found. Write to ${email}.`)}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<DocumentSkeleton />}>
        {(content) => <DocumentBody content={content} />}
      </QueryState>
    </StackScreen>
  );
}
