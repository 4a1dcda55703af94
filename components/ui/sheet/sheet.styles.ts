import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  handle: { height: space.xs, backgroundColor: colors.divider },
  header: { paddingTop: space.md + space.xs, paddingHorizontal: space.md, paddingBottom: space.xs },
  content: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  footer: { padding: space.md, paddingTop: space.sm },
}));
