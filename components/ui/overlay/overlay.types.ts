import type { ReactNode } from 'react';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

export interface FrameProps extends OverlayProps {
  /** Buttons that stay in view under the content. */
  actions: ReactNode;
}
