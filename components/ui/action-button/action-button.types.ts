import type { IconName } from '../icon/icon';

export interface ActionButtonProps {
  /** What a screen reader announces, and the button's text unless `text` gives a shorter one. */
  label: string;
  text?: string;
  icon?: IconName;
  kind?: 'filled' | 'tinted' | 'outlined' | 'plain' | 'danger';
  large?: boolean;
  /** Its share of a row's spare width. */
  grow?: number;
  onPress: () => void;
}
