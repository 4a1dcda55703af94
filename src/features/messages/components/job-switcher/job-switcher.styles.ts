import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, radius, space, stroke }) => ({
  // Two always fit a row, however long their names.
  job: {
    flexDirection: 'row',
    flexGrow: 1,
    maxWidth: '48.5%',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
  },
  currentJob: { borderColor: colors.primary, backgroundColor: colors.primary },
  name: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingHorizontal: space.sm },
  text: { flexShrink: 1 },
}));
