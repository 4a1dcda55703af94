import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ size }) => ({
  shield: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    margin: -size.target / 2,
  },
}));
