import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ card, space }) => ({
  card: { ...card, gap: space.sm, margin: space.md, marginTop: 0, padding: space.md },
}));
