import type { ReactNode } from 'react';
import { useScreenEdges } from '@/hooks/use-screen-edges.hook';
import { Layer } from './layer';
import { useIsOnTop, useStackedId } from './overlay-stack';
import type { OverlayProps } from './overlay.types';
import { useBackAction } from './use-back-action.hook';

/** What sheets, dialogs and forms share: they end at the keyboard, and Back closes the top one. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactNode {
  const id = useStackedId();
  const { keyboard } = useScreenEdges();
  useBackAction(useIsOnTop(id), onClose);

  return (
    <Layer
      stackedId={id}
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={{ bottom: keyboard }}
    >
      {children}
    </Layer>
  );
}
