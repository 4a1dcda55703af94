import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ radius }) => ({
  action: { justifyContent: 'center', borderRadius: radius.md },
}));
