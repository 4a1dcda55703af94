import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, size, stroke }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    boxShadow: `0 0 0 ${stroke.thin}px ${colors.divider}`,
  },
}));
