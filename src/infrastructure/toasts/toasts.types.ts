import type { ToastContent } from '@/components/ui/toast-host/toast-host.types';

export interface Toasts {
  show(toast: ToastContent): void;
}
