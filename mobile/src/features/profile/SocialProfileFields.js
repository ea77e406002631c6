import { useFieldArray, useWatch } from 'react-hook-form';

import { getLimit } from '../../api';
import { Button, Card, ChoiceField, Column, Section, Text, TextField } from '../../components';
import { PLATFORMS, toOptions } from '../../lib';
import { createSocialProfileValues } from './formValues';

const MAX_PROFILE_COUNT = getLimit('CreatorProfileInput', 'socialProfiles', 'maxItems');

// Without their icons, the three chips fit on one row.
const PLATFORM_OPTIONS = toOptions(PLATFORMS).map(({ value, label }) => ({ value, label }));

const LINK_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

function SocialProfileCard({ form, index, platform, savedUrl, platformOptions, onRemove }) {
  const { control } = form;
  const name = `socialProfiles.${index}`;
  const { label } = PLATFORMS[platform];

  // The saved link belongs to the saved handle; the server derives a new one from an empty link.
  function clearSavedUrl() {
    if (form.getValues(`${name}.url`) === savedUrl) form.setValue(`${name}.url`, '');
  }

  return (
    <Card>
      <Column gap="lg">
        <ChoiceField
          control={control}
          name={`${name}.platform`}
          label="Platform"
          options={platformOptions}
          onChange={clearSavedUrl}
        />
        <TextField
          {...LINK_INPUT_PROPS}
          control={control}
          name={`${name}.handle`}
          label={`${label} handle`}
          placeholder="@yourname or a link"
          inputMode="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={clearSavedUrl}
          onSubmitEditing={() => form.setFocus(`${name}.followers`)}
        />
        {/* Not a number pad, because a count can end in K or M. */}
        <TextField
          control={control}
          name={`${name}.followers`}
          label={`${label} followers`}
          placeholder="12,500 or 12.5K"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <TextField
          {...LINK_INPUT_PROPS}
          optional
          control={control}
          name={`${name}.url`}
          label={`${label} profile link`}
          placeholder="Filled in from your handle"
          inputMode="url"
          enterKeyHint="done"
        />
        {onRemove && (
          <Button compact variant="secondary" label={`Remove ${label}`} onPress={onRemove} />
        )}
      </Column>
    </Card>
  );
}

/** One card per social profile. A platform can be chosen only once. */
export function SocialProfileFields({ form, isVerified }) {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'socialProfiles' });
  const platforms = useWatch({ control, name: 'socialProfiles' }).map(({ platform }) => platform);
  const getPlatformOptions = (index) =>
    PLATFORM_OPTIONS.filter(
      ({ value }) => value === platforms[index] || !platforms.includes(value),
    );

  function handleAdd() {
    const platform = Object.keys(PLATFORMS).find((value) => !platforms.includes(value));
    append(createSocialProfileValues(platform), {
      focusName: `socialProfiles.${fields.length}.handle`,
    });
  }

  return (
    <Section title="Social profiles">
      <Text variant="bodySmall" muted>
        {isVerified
          ? 'If you change a handle, link or follower count, it shows as not verified until our team checks it again.'
          : `Add up to ${MAX_PROFILE_COUNT} public profiles for our team to check.`}
      </Text>
      {fields.map((field, index) => (
        <SocialProfileCard
          key={field.id}
          form={form}
          index={index}
          platform={platforms[index] ?? field.platform}
          savedUrl={field.url}
          platformOptions={getPlatformOptions(index)}
          onRemove={fields.length > 1 ? () => remove(index) : null}
        />
      ))}
      {fields.length < MAX_PROFILE_COUNT && (
        <Button variant="secondary" icon="plus" label="Add another profile" onPress={handleAdd} />
      )}
    </Section>
  );
}
