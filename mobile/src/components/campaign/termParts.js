import * as Clipboard from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { formatCount, formatDeliverable, formatHashtags, PLATFORMS, USAGE_RIGHTS } from '../../lib';
import { spacing } from '../../theme';
import { Card } from '../base/Card';
import { Column, Row } from '../base/Flex';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { Notice } from '../base/Notice';
import { StatusChip } from '../base/StatusChip';
import { Text } from '../base/Text';
import { useToast } from '../overlays/Toast';

export function Deliverables({ deliverables }) {
  return (
    <Row wrap align="stretch">
      {deliverables.map((deliverable, index) => (
        <Card key={index} style={styles.deliverable}>
          <Icon name={PLATFORMS[deliverable.platform].icon} size={22} />
          <Column>
            <Text variant="bodyStrong">{formatDeliverable(deliverable)}</Text>
            <Text variant="caption" muted>
              {PLATFORMS[deliverable.platform].label}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

/** One do (`kind="do"`) or don't (`kind="dont"`). */
export function Guideline({ kind, text, trailing, textStyle }) {
  const icon =
    kind === 'do'
      ? { name: 'check', color: 'success', label: 'Do' }
      : { name: 'close', color: 'error', label: 'Don’t' };
  return (
    <Row gap="md" align="flex-start">
      <Icon {...icon} size={22} />
      <Text style={[styles.fill, textStyle]}>{text}</Text>
      {trailing}
    </Row>
  );
}

export function DosAndDonts({ dos, donts }) {
  return (
    <Column gap="md">
      {dos.map((text, index) => (
        <Guideline key={index} kind="do" text={text} />
      ))}
      {donts.map((text, index) => (
        <Guideline key={index} kind="dont" text={text} />
      ))}
    </Column>
  );
}

/** Hashtags with a button that copies them all. Those in `highlighted` take the accent tone. */
export function Hashtags({ hashtags, highlighted = [] }) {
  const toast = useToast();

  async function handleCopy() {
    await Clipboard.setStringAsync(formatHashtags(hashtags));
    toast.success('Hashtags copied');
  }

  return (
    <Row>
      <Row wrap flex={1}>
        {hashtags.map((hashtag) => (
          <StatusChip
            key={hashtag}
            label={`#${hashtag}`}
            tone={highlighted.includes(hashtag) ? 'accent' : 'neutral'}
          />
        ))}
      </Row>
      <IconButton
        icon="content-copy"
        label="Copy hashtags"
        variant="plain"
        color="onSurfaceVariant"
        size={20}
        onPress={handleCopy}
      />
    </Row>
  );
}

/** An icon beside a label and its value. */
export function Fact({ icon, label, value }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} size={22} color="onSurfaceVariant" />
      <Column flex={1}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="bodySmall" muted>
          {value}
        </Text>
      </Column>
    </Row>
  );
}

/** The optional terms that are set. */
export function ExtraTerms({ guestCount, excludedCosts, usageRights }) {
  const facts = [
    guestCount && {
      icon: 'account-multiple-outline',
      label: 'Guests',
      value: `${formatCount(guestCount, 'person', 'people')}, including the creator`,
    },
    excludedCosts && { icon: 'wallet-outline', label: 'Not included', value: excludedCosts },
    usageRights && {
      icon: 'copyright',
      label: 'Usage rights',
      value: USAGE_RIGHTS[usageRights].description,
    },
  ].filter(Boolean);
  if (facts.length === 0) return null;
  return (
    <Column gap="md">
      {facts.map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
    </Column>
  );
}

/** The disclosure line that every campaign and brief carries. `compact` suits a card. */
export function AdLabelNotice({ compact = false }) {
  const icon = 'bullhorn-outline';
  const message = 'Hosted content must be labelled as an ad.';
  if (!compact) return <Notice tone="neutral" icon={icon} message={message} />;
  return (
    <Row>
      <Icon name={icon} size={18} color="onSurfaceVariant" />
      <Text variant="caption" muted style={styles.fill}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  deliverable: { flexGrow: 1, flexBasis: '45%', padding: spacing.md, gap: spacing.sm },
  fill: { flex: 1, minWidth: 0 },
});
