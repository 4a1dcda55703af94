import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, radius, space, stroke }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  pick: {
    minWidth: space.xxl,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: stroke.thick,
    borderColor: colors.tint,
    backgroundColor: colors.tint,
  },
  picked: { borderColor: colors.primary },
  text: { flexShrink: 1 },
}));
