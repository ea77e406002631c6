import { AdLabelNotice, GuidelineFields, HashtagsField } from '../../../components';

export function GuidelinesStep({ form: { control } }) {
  return (
    <>
      <GuidelineFields optional control={control} schemaName="CampaignInput" />
      <HashtagsField optional control={control} name="hashtags" label="Required hashtags" />
      <AdLabelNotice />
    </>
  );
}
