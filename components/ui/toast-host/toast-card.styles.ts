import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.mainTarget,
    marginHorizontal: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.toast,
    boxShadow: `0 ${space.xs}px ${space.md}px ${colors.shadow}`,
  },
  // Taps pass through, so a toast never delays the next one.
  untouchable: { pointerEvents: 'none' },
  words: { flex: 1, paddingVertical: space.sm },
  undo: { paddingHorizontal: space.sm, marginRight: -space.sm, borderRadius: radius.md },
}));
