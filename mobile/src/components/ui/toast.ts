import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

/** A toast appears beneath an open Dialog, so a dialog shows its own messages with Notice. */
export function showToast(kind: ToastKind, message: string): void {
  Toast.show({ type: kind, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
