import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, radius, space, stroke }) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: stroke.thin, borderColor: colors.divider },
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: stroke.thin,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  currentChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
