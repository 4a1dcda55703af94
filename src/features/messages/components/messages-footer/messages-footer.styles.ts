import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, space, stroke }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderTopWidth: stroke.thin,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
