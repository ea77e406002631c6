import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height that the keyboard covers, including the bottom inset; 0 while it is closed. */
export function useKeyboardHeight() {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
