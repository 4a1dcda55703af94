import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ card, colors, radius, space, stroke }) => ({
  slot: { paddingHorizontal: space.md, paddingVertical: space.xs },
  fill: { flex: 1 },
  card: { ...card, flex: 1, flexDirection: 'row' },
  sectionCard: { borderColor: colors.tint, backgroundColor: colors.tint },
  heldCard: { borderWidth: stroke.thick, borderColor: colors.primary },
  body: { flex: 1, gap: space.sm, paddingLeft: space.md },
  deleteSlot: { width: 2 * space.xxl + space.sm, paddingLeft: space.sm },
  delete: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.danger,
  },
}));
