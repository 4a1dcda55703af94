import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  bubble: {
    padding: space.md,
    borderRadius: radius.xl,
    borderBottomRightRadius: radius.sm,
    backgroundColor: colors.tint,
  },
  field: { paddingTop: space.sm },
}));
