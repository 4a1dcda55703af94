import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsOnTop } from './overlay-stack';
import { useStyles } from './overlay.styles';

/** Out of reach of screen readers and the Tab key while an overlay lies on top of it. */
export function Layer({
  stackedId,
  style,
  ...props
}: ViewProps & { stackedId?: string }): ReactNode {
  const styles = useStyles();
  const covered = !useIsOnTop(stackedId);
  return (
    <View
      {...props}
      collapsable={false}
      aria-hidden={covered}
      inert={covered}
      style={[styles.layer, style]}
    />
  );
}
