import { StyleSheet } from 'react-native';

import { getSchemaExtension } from '../../../api';
import { Card, ChoiceGroup, Field, Icon, Row, Stepper, Text, useField } from '../../../components';
import { CONTENT_FORMATS, PLATFORMS, toOptions } from '../../../lib';
import { spacing } from '../../../theme';
import { getCampaignLimit } from '../campaignValues';

const FORMATS_BY_PLATFORM = getSchemaExtension('DeliverableInput', 'x-formats-by-platform');

function PlatformCard({ platform, getCount, onCountChange }) {
  const { label, icon } = PLATFORMS[platform];
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name={icon} size={22} />
        <Text variant="cardTitle">{label}</Text>
      </Row>
      {FORMATS_BY_PLATFORM[platform].map((format) => (
        <Row key={format} justify="space-between">
          <Text>{CONTENT_FORMATS[format].pluralLabel}</Text>
          <Stepper
            label={`${label} ${CONTENT_FORMATS[format].pluralLabel}`}
            value={getCount(platform, format)}
            min={0}
            max={getCampaignLimit('deliverables.0.count', 'maximum')}
            onChange={(count) => onCountChange({ platform, format, count })}
          />
        </Row>
      ))}
    </Card>
  );
}

/** Edits `platforms` and `deliverables` together, so that no deliverable lacks its platform. */
export function DeliverablesField({ control }) {
  const { frameRef: platformsRef, ...platforms } = useField({ control, name: 'platforms' });
  const { frameRef: countsRef, ...deliverables } = useField({ control, name: 'deliverables' });

  function getCount(platform, format) {
    const isMatch = (item) => item.platform === platform && item.format === format;
    return deliverables.value.find(isMatch)?.count ?? 0;
  }

  /** Rebuilds the list in display order, with `changed` replacing its format's count. */
  function setDeliverables(selectedPlatforms, changed) {
    const items = selectedPlatforms.flatMap((platform) =>
      FORMATS_BY_PLATFORM[platform].map((format) =>
        platform === changed?.platform && format === changed.format
          ? changed
          : { platform, format, count: getCount(platform, format) },
      ),
    );
    deliverables.onChange(items.filter(({ count }) => count > 0));
  }

  function handlePlatformsChange(selectedPlatforms) {
    const platform = selectedPlatforms.find((name) => !platforms.value.includes(name));
    const firstItem = platform && { platform, format: FORMATS_BY_PLATFORM[platform][0], count: 1 };
    platforms.onChange(selectedPlatforms);
    setDeliverables(selectedPlatforms, firstItem);
  }

  return (
    <>
      <Field ref={platformsRef} label="Platforms" error={platforms.error}>
        <ChoiceGroup
          multiple
          label="Platforms"
          variant="tiles"
          options={toOptions(PLATFORMS)}
          value={platforms.value}
          onChange={handlePlatformsChange}
        />
      </Field>
      {platforms.value.length > 0 && (
        <Field ref={countsRef} label="Content" error={deliverables.error}>
          {platforms.value.map((platform) => (
            <PlatformCard
              key={platform}
              platform={platform}
              getCount={getCount}
              onCountChange={(changed) => setDeliverables(platforms.value, changed)}
            />
          ))}
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
