import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { formatCountry, searchCountries } from '../../lib';
import { spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';
import { Sheet } from '../overlays/Sheet';
import { Field } from './Field';
import { PickerInput, SearchField } from './Input';
import { useField } from './useField';

function CountrySearch({ inputRef, selectedCode, onSelect }) {
  const [text, setText] = useState('');
  const countries = searchCountries(text);
  return (
    <>
      <SearchField
        ref={inputRef}
        placeholder="Search countries"
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => text && countries[0] && onSelect(countries[0].code)}
        style={styles.search}
      />
      <FlatList
        data={countries}
        keyExtractor={({ code }) => code}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            trailing={
              item.code === selectedCode ? (
                <Icon name="check" color="accentText" label="Selected" />
              ) : null
            }
            onPress={() => onSelect(item.code)}
          />
        )}
        ListEmptyComponent={
          <Text muted align="center" style={styles.empty}>
            No country matches. Check the spelling.
          </Text>
        }
      />
    </>
  );
}

/** A type-ahead field whose value is an ISO country code. */
export function CountryField({
  control,
  name,
  label = 'Country',
  optional,
  hint,
  style,
  onChange,
}) {
  const { value, onChange: setValue, error, frameRef } = useField({ control, name });
  const searchInputRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(code) {
    setIsOpen(false);
    if (code === value) return;
    setValue(code);
    onChange?.(code);
  }

  return (
    <Field ref={frameRef} label={label} optional={optional} hint={hint} error={error} style={style}>
      <PickerInput
        label={label}
        icon="earth"
        text={formatCountry(value)}
        placeholder="Choose a country"
        invalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        fullHeight
        initialFocusRef={searchInputRef}
        visible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        <CountrySearch inputRef={searchInputRef} selectedCode={value} onSelect={handleSelect} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  empty: { padding: spacing.xl },
});
