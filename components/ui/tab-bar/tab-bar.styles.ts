import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ space, type }) => ({
  // A label may use its tab's padding too.
  label: { ...type.tab, marginHorizontal: -space.sm, maxWidth: '150%' },
  narrowLabel: type.narrowTab,
}));
