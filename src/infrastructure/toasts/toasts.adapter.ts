import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Toasts } from './toasts.types';

const GLANCE_MS = 3000;
const READ_MS = 6000;

export const screenToasts: Toasts = {
  show(toast) {
    Toast.show({
      type: 'card',
      props: toast,
      // Undo belongs within thumb reach, but just above a keyboard it would cover Copy.
      position: toast.onUndo && !Keyboard.isVisible() ? 'bottom' : 'top',
      visibilityTime: toast.onUndo || toast.tone === 'problem' ? READ_MS : GLANCE_MS,
    });
    AccessibilityInfo.announceForAccessibility(
      toast.detail ? `${toast.title}. ${toast.detail}` : toast.title,
    );
  },
};
