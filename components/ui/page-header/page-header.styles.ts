import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ space }) => ({
  header: { gap: space.xs, padding: space.md, paddingBottom: space.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tool: { marginTop: space.xs },
}));
