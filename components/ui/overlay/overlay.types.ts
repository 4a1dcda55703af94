import type { ReactNode } from 'react';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}
