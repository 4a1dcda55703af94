export interface ToastContent {
  tone: 'done' | 'problem';
  title: string;
  detail?: string;
  onUndo?: () => void;
}
