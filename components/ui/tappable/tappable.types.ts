import type { ReactNode, Ref } from 'react';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  /** What a screen reader announces. */
  label: string;
  /** Set on each of a group of which one is chosen. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
