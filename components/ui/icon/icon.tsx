import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { iconSize } from '@/constants/metrics';
import type { ColorName } from '@/constants/palettes';
import { useAppTheme } from '@/hooks/use-app-theme.hook';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof iconSize;
}

/** Decoration only: the control around an icon carries the name. */
export function Icon({ name, color = 'primary', size = 'md' }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={iconSize[size]} />;
}
