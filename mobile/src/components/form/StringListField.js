import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../base/Button';
import { IconButton } from '../base/IconButton';
import { Field } from './Field';
import { Input } from './Input';
import { useField } from './useField';

/**
 * An editable list of short texts, such as dos or don'ts. Blank rows never reach the form's value.
 *
 * @param {object} props
 * @param {string} props.itemLabel Names one row: "Do" gives "Do 1", "Do 2" and "Add a do".
 */
export function StringListField({
  control,
  name,
  label,
  itemLabel,
  icon,
  placeholder,
  optional,
  hint,
  maxItems = Infinity,
  style,
}) {
  const { value, onChange, error, frameRef } = useField({ control, name });
  const items = value ?? [];
  const [editedRows, setEditedRows] = useState(items);
  const removeBlanks = (texts) => texts.filter((text) => text.trim());
  // When the form's value is replaced from outside, it takes over from the edited rows.
  const isInSync = JSON.stringify(removeBlanks(editedRows)) === JSON.stringify(items);
  const rows = isInSync ? editedRows : items;
  const canAddRow = rows.length < maxItems;

  function setRows(nextRows) {
    setEditedRows(nextRows);
    onChange(removeBlanks(nextRows));
  }

  function addRow() {
    setEditedRows([...removeBlanks(rows), '']);
  }

  return (
    <Field ref={frameRef} label={label} optional={optional} hint={hint} error={error} style={style}>
      {rows.map((text, index) => (
        <Input
          key={index}
          wrap
          label={`${itemLabel} ${index + 1}`}
          icon={icon}
          value={text}
          placeholder={placeholder}
          autoFocus={text === ''}
          enterKeyHint="done"
          onChangeText={(nextText) =>
            setRows(rows.map((row, rowIndex) => (rowIndex === index ? nextText : row)))
          }
          trailing={
            <IconButton
              icon="minus-circle-outline"
              label={`Remove ${itemLabel.toLowerCase()} ${index + 1}`}
              variant="plain"
              color="onSurfaceVariant"
              size={20}
              onPress={() => setRows(rows.filter((_, rowIndex) => rowIndex !== index))}
            />
          }
        />
      ))}
      {canAddRow && (
        <Button
          variant="link"
          icon="plus"
          label={`Add a ${itemLabel.toLowerCase()}`}
          onPress={addRow}
          style={styles.add}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start' } });
