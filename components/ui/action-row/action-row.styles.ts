import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, space, stroke }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: stroke.thin,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
