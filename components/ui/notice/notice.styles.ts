import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1 },
}));
