import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ size }) => ({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  shield: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    margin: -size.target / 2,
  },
}));
