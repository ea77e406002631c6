import { AdLabelNotice, HashtagsField, StringListField } from '../../../components';
import { getCampaignLimit } from '../campaignValues';

export function GuidelinesStep({ form: { control } }) {
  return (
    <>
      <StringListField
        optional
        control={control}
        name="dos"
        label="Dos"
        itemLabel="Do"
        icon="check"
        placeholder="Film the terrace at first light"
        maxItems={getCampaignLimit('dos', 'maxItems')}
      />
      <StringListField
        optional
        control={control}
        name="donts"
        label="Don’ts"
        itemLabel="Don’t"
        icon="close"
        placeholder="Don’t film other guests"
        maxItems={getCampaignLimit('donts', 'maxItems')}
      />
      <HashtagsField optional control={control} name="hashtags" label="Required hashtags" />
      <AdLabelNotice />
    </>
  );
}
