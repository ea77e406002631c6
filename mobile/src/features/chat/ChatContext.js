import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const ChatContext = createContext(
  /** @type {ReturnType<typeof import('./engine').createChatEngine>} */ (null),
);

export function useChatEngine() {
  return use(ChatContext);
}

/** Selects from the engine's store, and re-renders when the result is not shallowly equal. */
export function useChatState(selector) {
  return useStore(useChatEngine().store, useShallow(selector));
}
