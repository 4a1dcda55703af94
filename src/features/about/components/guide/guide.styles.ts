import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ space }) => ({
  tip: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
}));
