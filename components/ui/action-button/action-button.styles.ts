import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  button: {
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderColor: colors.primary,
    maxWidth: '100%',
  },
  content: { minHeight: size.target, minWidth: size.target },
  largeContent: { minHeight: size.mainTarget, paddingHorizontal: space.sm },
  label: { ...type.label, marginHorizontal: space.sm },
  largeLabel: type.strong,
}));
