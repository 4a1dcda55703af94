import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.surface },
  header: { paddingTop: space.sm, paddingHorizontal: space.md },
  scroller: { flex: 1 },
  content: { gap: space.sm, padding: space.md, paddingTop: space.sm },
}));
