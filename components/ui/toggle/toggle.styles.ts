import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ radius, space }) => ({
  toggle: { gap: space.sm, maxWidth: '100%', borderRadius: radius.md },
  picture: { pointerEvents: 'none' },
  label: { flexShrink: 1 },
}));
