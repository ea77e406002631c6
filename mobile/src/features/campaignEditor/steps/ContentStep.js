import { ChoiceField, TextField } from '../../../components';
import { toOptions, USAGE_RIGHTS } from '../../../lib';
import { DeliverablesField } from './DeliverablesField';

const USAGE_OPTIONS = [{ value: null, label: 'Not set' }, ...toOptions(USAGE_RIGHTS)];

export function ContentStep({ form: { control } }) {
  return (
    <>
      <DeliverablesField control={control} />
      <TextField
        optional
        control={control}
        name="minFollowers"
        label="Minimum followers"
        placeholder="No minimum"
        hint="On at least one of these platforms. Creators you invite skip this."
        inputMode="numeric"
        enterKeyHint="done"
      />
      <ChoiceField
        optional
        control={control}
        name="usageRights"
        label="Usage rights"
        options={USAGE_OPTIONS}
      />
    </>
  );
}
