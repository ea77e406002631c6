import { StyleSheet } from 'react-native';

import {
  Avatar,
  CampaignCover,
  CampaignTerms,
  Column,
  Divider,
  Row,
  Sheet,
  StatusChip,
  Text,
} from '../../components';
import { formatCount, formatDateRange, formatPlace, joinDetails, SERVICES } from '../../lib';
import { radius } from '../../theme';

/** Shows the form's unsaved `values` as creators will read them. */
export function PreviewSheet({ visible, values, cover, brand, slotsUsed = 0, onClose }) {
  const { services, destinationCity, country, startDate, endDate } = values;
  return (
    <Sheet visible={visible} title="What creators see" onClose={onClose}>
      <CampaignCover cover={cover} services={services} thumbnail={false} style={styles.cover} />
      <Column gap="md">
        <Row wrap>
          {services.map((service) => (
            <StatusChip key={service} {...SERVICES[service]} />
          ))}
          <StatusChip label={`${formatCount(values.slots - slotsUsed, 'slot')} left`} />
        </Row>
        <Text variant="headline">{values.title}</Text>
        <Row gap="md">
          <Avatar kind="brand" name={brand.name} image={brand.logo} size={40} />
          <Column flex={1}>
            <Text variant="bodyStrong">{brand.name}</Text>
            <Text variant="caption" muted>
              {joinDetails(
                formatPlace(destinationCity, country),
                startDate && endDate && formatDateRange(startDate, endDate),
              )}
            </Text>
          </Column>
        </Row>
      </Column>
      <Divider />
      <CampaignTerms terms={values} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 3 / 2, borderRadius: radius.card } });
