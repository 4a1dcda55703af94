import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ size, space }) => ({
  option: {
    minHeight: size.mainTarget,
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  words: { flex: 1 },
  nothingFound: { padding: space.lg, textAlign: 'center' },
}));
