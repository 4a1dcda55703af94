import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, size }) => ({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.pressed, opacity: 0.75 },
}));
