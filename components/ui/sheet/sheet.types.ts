import type { ReactNode } from 'react';
import type { ModalizeProps } from 'react-native-modalize';
import type { OverlayProps } from '../overlay/overlay.types';

export interface SheetProps extends OverlayProps {
  /** Stays in view under the title. */
  header?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A long list, in place of children. */
  list?: ModalizeProps['flatListProps'];
}
