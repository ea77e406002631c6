import { createContext, useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme';

/** Lets a form field ask the scroll view around it for `{ scrollToField, setFocusedField }`. */
export const FieldScrollContext = createContext(null);

/** Returns the refs of a scroll view and its content view, and their `FieldScrollContext` value. */
export function useFieldScrolling() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  const scroller = useMemo(() => {
    function scrollToField(fieldView) {
      fieldView?.measureLayout(contentRef.current, (_, top) => {
        scrollRef.current?.scrollTo({
          y: Math.max(0, top - spacing.lg),
          animated: !isMotionReduced,
        });
      });
    }
    return {
      scrollToField,
      scrollToFocusedField: () => scrollToField(focusedFieldRef.current),
      setFocusedField: (fieldView) => {
        focusedFieldRef.current = fieldView;
      },
    };
  }, [isMotionReduced]);

  return { scrollRef, contentRef, scroller };
}
