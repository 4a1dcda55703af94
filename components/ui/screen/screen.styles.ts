import { Platform } from 'react-native';
import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(() => ({
  screen: { flex: 1 },
  // A browser keeps the other tabs in the page, where the Tab key would reach them.
  behind: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
}));
