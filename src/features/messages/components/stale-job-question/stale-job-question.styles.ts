import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.warningTint,
  },
  rounded: { borderRadius: radius.lg },
  question: { flexGrow: 4, flexShrink: 1 },
  answers: { flexGrow: 1, flexShrink: 1 },
}));
