import { AccessibilityInfo, Platform } from 'react-native';

/** For words that appear by themselves. A browser and Android read those out from `aria-live`, which iOS lacks. */
export function speak(words: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
}
