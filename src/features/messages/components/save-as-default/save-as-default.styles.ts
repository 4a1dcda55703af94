import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ radius, space }) => ({
  button: { paddingHorizontal: space.xs, borderRadius: radius.md },
  text: { textAlign: 'center' },
}));
