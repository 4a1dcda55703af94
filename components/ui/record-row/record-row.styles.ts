import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ card, colors, space }) => ({
  slot: { paddingHorizontal: space.md, paddingVertical: space.xs },
  card: { ...card, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  wrapping: { flexWrap: 'wrap' },
  wholeEntry: { flexGrow: 1, maxWidth: '100%' },
  squeezedEntry: { flex: 1 },
  selected: { borderColor: colors.primary },
  actions: { flexDirection: 'row' },
}));
