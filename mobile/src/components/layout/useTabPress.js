import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onPress` when the tab of the calling screen is pressed. Does nothing outside the tabs. */
export function useTabPress(onPress) {
  const navigation = useNavigation();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => navigation.addListener('tabPress', () => handlePress()), [navigation]);
}
