import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ space }) => ({
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  close: { marginRight: -space.sm },
}));
