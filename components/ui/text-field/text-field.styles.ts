import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ colors, size, space, stroke, type }) => ({
  field: { backgroundColor: colors.surface, fontSize: type.body.fontSize },
  oneLine: { height: size.field },
  attention: { borderWidth: stroke.thick },
  row: { flexDirection: 'row', alignItems: 'center' },
  // On iOS Paper pads the text down to its unscaled size.
  input: { flex: 1, minWidth: 0, paddingTop: 0, paddingBottom: 0 },
  textArea: {
    height: size.textArea,
    paddingTop: space.md,
    paddingBottom: space.md,
    lineHeight: type.body.lineHeight,
  },
  notes: { flexDirection: 'row', gap: space.sm, padding: space.xs },
  note: { flex: 1 },
}));
