import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ card, colors, size, space, stroke }) => ({
  card,
  buttons: { flexDirection: 'row' },
  open: {
    flex: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    minHeight: size.mainTarget,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, flexShrink: 1 },
  shrinking: { flexShrink: 1 },
  copy: {
    width: size.mainTarget + space.sm,
    borderRadius: 0,
    borderLeftWidth: stroke.thin,
    borderColor: colors.divider,
  },
  preview: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: stroke.thin,
    borderColor: colors.divider,
  },
}));
