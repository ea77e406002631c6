import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Holds `appearance`: 'system', 'light' or 'dark'. */
export const useAppearanceStore = create(
  persist(
    (set) => ({
      appearance: 'system',
      setAppearance: (appearance) => set({ appearance }),
    }),
    {
      name: 'staytale.appearance',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      // Hydration is started by AppThemeProvider, which waits for it before the first frame.
      skipHydration: true,
    },
  ),
);
