import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(() => ({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
