import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(() => ({
  list: { flex: 1 },
}));
