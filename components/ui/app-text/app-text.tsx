import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/palettes';
import { MAX_TITLE_SCALE, type TextVariant } from '@/constants/typography';
import { useAppTheme } from '@/hooks/use-app-theme.hook';
import { useStyles } from './app-text.styles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: AppTextProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : undefined}
      {...props}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}
