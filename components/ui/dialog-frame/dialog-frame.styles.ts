import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ radius, size, space }) => ({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: size.dialog,
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radius.xl,
  },
  scroller: { flexGrow: 0 },
  content: { gap: space.sm, paddingHorizontal: space.lg },
  actions: { padding: space.lg, paddingTop: space.md },
}));
