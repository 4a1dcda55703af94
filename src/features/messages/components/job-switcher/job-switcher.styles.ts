import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, radius, size, space, stroke }) => ({
  job: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: size.target,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
  },
  currentJob: {
    flexBasis: 2 * size.target,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  halfRow: { flexBasis: '40%' },
  name: { flex: 1, justifyContent: 'center', paddingHorizontal: space.xs },
  text: { flexShrink: 1 },
}));
