import Toast from 'react-native-toast-message';
import type { Reason } from '../../domain/reasons';
import { i18n } from '../i18n';
import { describeFailure } from '../i18n/describeFailure';

export function showToast(type: 'success' | 'info' | 'error', message: string): void {
  Toast.show({ type, text1: message });
}

export function hideToast(): void {
  Toast.hide();
}

export function showFailure(error: unknown): void {
  showToast('error', describeFailure(error, i18n.t));
}

export function showRefusal(reason: Reason): void {
  showToast('error', i18n.t(`reasons.${reason}`));
}
