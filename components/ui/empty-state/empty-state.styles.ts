import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  badge: {
    width: space.xxl + space.xl,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  words: { alignSelf: 'stretch', gap: space.sm },
  centred: { textAlign: 'center' },
}));
