import { useState } from 'react';

import { formatHashtags, parseHashtags } from '../../lib';
import { Row } from '../base/Flex';
import { StatusChip } from '../base/StatusChip';
import { Field } from './Field';
import { Input } from './Input';
import { useField } from './useField';

/** Takes hashtags as people type or paste them. The value is an array without "#". */
export function HashtagsField({
  control,
  name,
  label = 'Hashtags',
  optional,
  hint = 'Separate them with spaces or commas.',
  style,
}) {
  const { value, onChange, error, frameRef, inputRef } = useField({ control, name });
  const hashtags = value ?? [];
  const [typedText, setTypedText] = useState('');
  const formattedText = formatHashtags(hashtags);
  // When the form's value is replaced from outside, it takes over from the typed text.
  const text =
    formatHashtags(parseHashtags(typedText)) === formattedText ? typedText : formattedText;

  function handleChangeText(nextText) {
    setTypedText(nextText);
    onChange(parseHashtags(nextText));
  }

  return (
    <Field ref={frameRef} label={label} optional={optional} hint={hint} error={error} style={style}>
      <Input
        ref={inputRef}
        label={label}
        value={text}
        placeholder="#lisbon #slowtravel"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        invalid={Boolean(error)}
        onChangeText={handleChangeText}
      />
      {hashtags.length > 0 && (
        <Row wrap>
          {hashtags.map((hashtag) => (
            <StatusChip key={hashtag} label={`#${hashtag}`} />
          ))}
        </Row>
      )}
    </Field>
  );
}
