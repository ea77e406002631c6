import { getLimit } from '../../api';
import { StringListField } from '../form/StringListField';

const FIELDS = [
  {
    name: 'dos',
    label: 'Dos',
    itemLabel: 'Do',
    icon: 'check',
    placeholder: 'Film the terrace at first light',
  },
  {
    name: 'donts',
    label: 'Don’ts',
    itemLabel: 'Don’t',
    icon: 'close',
    placeholder: 'Don’t film other guests',
  },
];

/** The `dos` and `donts` fields of the form whose input schema is `schemaName`. */
export function GuidelineFields({ control, schemaName, optional }) {
  return FIELDS.map((field) => (
    <StringListField
      key={field.name}
      control={control}
      optional={optional}
      maxItems={getLimit(schemaName, field.name, 'maxItems')}
      {...field}
    />
  ));
}
