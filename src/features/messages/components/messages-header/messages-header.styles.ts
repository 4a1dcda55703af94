import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ radius, space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.sm,
    paddingBottom: space.xs,
  },
  picker: { flexShrink: 1, gap: space.sm, paddingHorizontal: space.sm, borderRadius: radius.md },
  name: { flexShrink: 1 },
}));
