import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { buttonSemantics } from './button-semantics';
import { useStyles } from './tappable.styles';
import type { TappableProps } from './tappable.types';

/** The base of every custom control: named, large enough for a thumb, and visibly pressed. */
export function Tappable({ label, selected, style, ...props }: TappableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...buttonSemantics(label, selected)}
      {...props}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
    />
  );
}
