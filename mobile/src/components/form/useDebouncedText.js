import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 200;

/** Returns `text` once it has stayed the same for TYPING_DELAY_MS. */
export function useDebouncedText(text) {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
