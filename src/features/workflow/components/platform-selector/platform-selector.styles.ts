import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ card, colors, space }) => ({
  selector: {
    ...card,
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderColor: colors.outline,
  },
  words: { flex: 1 },
}));
