import { makeStyles } from '@/hooks/make-styles';

export const useStyles = makeStyles(({ type }) => type);
