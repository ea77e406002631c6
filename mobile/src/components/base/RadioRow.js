import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A `ListRow` that is one option of a radio group. A disabled one shows no radio button. */
export function RadioRow({ selected, ...props }) {
  const radioButton = (
    <Icon
      name={selected ? 'radiobox-marked' : 'radiobox-blank'}
      size={24}
      color={selected ? 'accentText' : 'outline'}
    />
  );
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      trailing={props.disabled ? null : radioButton}
      {...props}
    />
  );
}
