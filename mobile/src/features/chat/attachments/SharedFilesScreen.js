import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  navigateBack,
  PaginatedList,
  Row,
  SegmentedControl,
  Skeleton,
  SkeletonGroup,
  SkeletonList,
  StackScreen,
} from '../../../components';
import { formatDate } from '../../../lib';
import { radius, spacing } from '../../../theme';
import { useAttachmentsQuery } from '../queries';
import { DocumentAttachment } from './DocumentAttachment';
import { PhotoAttachment } from './PhotoAttachment';

const COLUMNS = [0, 1, 2];

const KIND_OPTIONS = [
  { value: 'image', label: 'Photos' },
  { value: 'file', label: 'Documents' },
];

function groupIntoRows(messages) {
  return messages
    .filter((_, index) => index % COLUMNS.length === 0)
    .map(({ id }, rowIndex) => ({
      id,
      messages: messages.slice(rowIndex * COLUMNS.length, (rowIndex + 1) * COLUMNS.length),
    }));
}

function GridRow({ renderCell }) {
  return (
    <Row gap="xs">
      {COLUMNS.map((column) => (
        <View key={column} style={styles.cell}>
          {renderCell(column)}
        </View>
      ))}
    </Row>
  );
}

// The keys reset a recycled row's download state.
const renderPhotoRow = ({ item: { messages } }) => (
  <GridRow
    renderCell={(column) =>
      messages[column] && (
        <PhotoAttachment
          key={messages[column].id}
          message={messages[column]}
          style={styles.photo}
        />
      )
    }
  />
);

const renderDocument = ({ item }) => (
  <DocumentAttachment
    key={item.id}
    message={item}
    detail={formatDate(item.createdAt)}
    style={styles.document}
  />
);

function PhotoGridSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {COLUMNS.map((row) => (
        <GridRow key={row} renderCell={() => <Skeleton style={styles.photo} />} />
      ))}
    </SkeletonGroup>
  );
}

function NothingShared({ icon, noun }) {
  return (
    <EmptyState
      icon={icon}
      title={`No ${noun} yet`}
      message={`You’ll find the ${noun} from this conversation here.`}
      actionLabel="Back to the conversation"
      onAction={navigateBack}
    />
  );
}

export function SharedFilesScreen() {
  const { id: conversationId } = useLocalSearchParams();
  const [kind, setKind] = useState('image');
  const query = useAttachmentsQuery(conversationId, kind);
  return (
    <StackScreen title="Photos and files" scroll={false}>
      <SegmentedControl
        label="File type"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
        style={styles.segments}
      />
      {kind === 'image' ? (
        <PaginatedList
          key={kind}
          query={query}
          items={groupIntoRows(query.items)}
          renderItem={renderPhotoRow}
          gap={spacing.xs}
          skeleton={<PhotoGridSkeleton />}
          empty={<NothingShared icon="image-multiple-outline" noun="photos" />}
        />
      ) : (
        <PaginatedList
          key={kind}
          query={query}
          renderItem={renderDocument}
          gap={spacing.sm}
          skeleton={<SkeletonList imageSize={44} />}
          empty={<NothingShared icon="file-document-outline" noun="documents" />}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.lg },
  cell: { flex: 1, aspectRatio: 1 },
  photo: { flex: 1, borderRadius: radius.control },
  document: { borderRadius: radius.card },
  skeleton: { gap: spacing.xs },
});
