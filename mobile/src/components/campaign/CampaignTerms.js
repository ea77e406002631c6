import { Column } from '../base/Flex';
import { Text } from '../base/Text';
import { Section } from '../layout/Section';
import { AdLabelNotice, Deliverables, DosAndDonts, ExtraTerms, Hashtags } from './termParts';

const TITLES = {
  creator: { offer: 'You get', deliverables: 'You create' },
  other: { offer: 'The creator gets', deliverables: 'The creator makes' },
};

/**
 * Every term of a campaign or of a collaboration's snapshot. Empty terms are left out.
 *
 * @param {object} props
 * @param {'creator' | 'other'} [props.audience] Whether the titles address the creator.
 */
export function CampaignTerms({ terms, audience = 'creator' }) {
  const { offer, deliverables = [], dos = [], donts = [], hashtags = [] } = terms;
  const titles = TITLES[audience];
  return (
    <Column gap="xl">
      {offer ? (
        <Section title={titles.offer}>
          <Text>{offer}</Text>
        </Section>
      ) : null}
      {deliverables.length > 0 && (
        <Section title={titles.deliverables}>
          <Deliverables deliverables={deliverables} />
        </Section>
      )}
      {dos.length + donts.length > 0 && (
        <Section title="Dos and don’ts">
          <DosAndDonts dos={dos} donts={donts} />
        </Section>
      )}
      {hashtags.length > 0 && (
        <Section title="Required hashtags">
          <Hashtags hashtags={hashtags} />
        </Section>
      )}
      <Section title="Good to know">
        <ExtraTerms
          guestCount={terms.guestCount}
          excludedCosts={terms.excludedCosts}
          usageRights={terms.usageRights}
        />
        <AdLabelNotice />
      </Section>
    </Column>
  );
}
