import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ size, space, type }) => ({
  entry: { flexGrow: 1, flexShrink: 1, paddingLeft: space.md, paddingRight: space.sm },
  row: { alignItems: 'center', gap: space.sm, minHeight: size.target, marginVertical: 0 },
  words: { paddingLeft: 0 },
  title: type.strong,
  detail: type.help,
}));
