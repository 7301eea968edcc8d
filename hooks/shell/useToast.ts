import { create } from 'zustand';
import { toAppError } from '@/domain/errors/toAppError';
import { translate } from '../language/useLanguage';

interface Toast {
  kind: 'success' | 'error' | 'notice';
  message: string;
  title?: string;
  onPress?(): void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (toast: Toast | null): void => useToast.setState({ toast });

export const showSuccess = (message: string): void => showToast({ kind: 'success', message });

export function showError(error: unknown): void {
  const { code, values } = toAppError(error);
  showToast({ kind: 'error', message: translate(code, values) });
}
