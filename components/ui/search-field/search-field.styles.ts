import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ size }) => ({
  glass: { width: size.target, alignItems: 'center' },
}));
