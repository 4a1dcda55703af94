import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement.hook';
import { useTextScale } from '@/hooks/use-screen-size.hook';
import { AppText } from '../app-text/app-text';
import { EntryContext, renderEntry } from './field-entry';
import { FieldOutline } from './field-outline';
import { useStyles } from './text-field.styles';
import type { TextFieldProps } from './text-field.types';

/** Has no maxLength, which would cut a paste silently: the rules refuse long text instead. */
export function TextField({
  help,
  error,
  counter,
  needsAttention,
  ...entry
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const note = error ?? help;
  // Paper's floating label has room for its normal size only.
  const labelFloats = useTextScale() === 1;
  useAnnouncement(error);

  return (
    <View>
      {!labelFloats && (
        <AppText aria-hidden variant="caption" color="quiet">
          {entry.label}
        </AppText>
      )}
      <EntryContext value={entry}>
        <FieldOutline
          label={labelFloats ? entry.label : undefined}
          multiline={entry.multiline}
          liftsLabel={Boolean(entry.value || entry.hint)}
          error={Boolean(error)}
          needsAttention={needsAttention}
          render={renderEntry}
        />
      </EntryContext>
      {Boolean(note ?? counter) && (
        <View style={styles.notes}>
          <AppText
            variant="caption"
            color={error ? 'danger' : 'quiet'}
            role={error ? 'alert' : undefined}
            style={styles.note}
          >
            {note}
          </AppText>
          <AppText variant="caption" color="quiet">
            {counter}
          </AppText>
        </View>
      )}
    </View>
  );
}
