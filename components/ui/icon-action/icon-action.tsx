import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/palettes';
import { Icon, type IconName } from '../icon/icon';
import { Tappable } from '../tappable/tappable';
import type { TappableProps } from '../tappable/tappable.types';
import { useStyles } from './icon-action.styles';

interface IconActionProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
}

export function IconAction({ icon, color, style, ...props }: IconActionProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...props} style={[styles.action, style]}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}
