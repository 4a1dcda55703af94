import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ size, space, type }) => ({
  entry: { paddingLeft: space.md, paddingRight: space.sm },
  row: { alignItems: 'center', gap: space.sm, minHeight: size.target, marginVertical: 0 },
  words: { paddingLeft: 0 },
  title: type.strong,
  detail: type.help,
}));
