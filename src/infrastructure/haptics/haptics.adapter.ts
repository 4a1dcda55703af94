import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from './haptics.types';

export const deviceHaptics: Haptics = {
  tap() {
    // On Android impactAsync needs the VIBRATE permission; the view's own feedback does not.
    if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
    else void impactAsync(ImpactFeedbackStyle.Light);
  },
};
