import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, fontFamily }) => ({
  value: { fontFamily: fontFamily.semibold, color: colors.primary },
  rawTag: {
    fontFamily: fontFamily.semibold,
    color: colors.warning,
    backgroundColor: colors.warningTint,
  },
}));
