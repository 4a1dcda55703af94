import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ space }) => ({
  list: { flex: 1 },
  step: { paddingHorizontal: space.md },
  section: { paddingTop: space.md, paddingBottom: space.xs },
  // A field's label rides on its top edge.
  input: { paddingTop: space.sm, paddingBottom: space.xs },
  script: { paddingVertical: space.xs },
}));
