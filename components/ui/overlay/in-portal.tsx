import type { ComponentType } from 'react';
import { Portal } from 'react-native-paper';

/**
 * Draws a component above the tabs, with its state inside the portal. Props cross a portal one
 * render late, so a field whose text was kept outside would lose its cursor on each key.
 */
export function inPortal<Props extends object>(
  Content: ComponentType<Props>,
): ComponentType<Props> {
  return function InPortal(props) {
    return (
      <Portal>
        <Content {...props} />
      </Portal>
    );
  };
}
