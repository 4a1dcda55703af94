import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ space }) => ({
  nothingFound: { padding: space.lg, textAlign: 'center' },
}));
