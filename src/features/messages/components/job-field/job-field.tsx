import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { ConfirmDialog } from '@/components/ui/confirm-dialog/confirm-dialog';
import { IconAction } from '@/components/ui/icon-action/icon-action';
import { TextField } from '@/components/ui/text-field/text-field';
import { useFocusWithin } from '@/hooks/use-focus-within.hook';
import { takesNumbers, valueProblem } from '@/src/domains/inputs/input.rules';
import { setValue } from '@/src/domains/jobs/job.rules';
import { trimValue, typedValue } from '@/src/domains/jobs/values';
import type { InputField } from '@/src/domains/library/library.types';
import type { FieldChain } from '../../hooks/use-field-chain.hook';
import { useSaveDefault } from '../../hooks/use-save-default.hook';
import { useSession, useSessionAccess } from '../../hooks/use-session.hook';
import { QuickPicks } from '../quick-picks/quick-picks';
import { SaveAsDefault } from '../save-as-default/save-as-default';

interface JobFieldProps {
  input: InputField;
  /** Whether it is the workflow's first field, whose value labels the job. */
  namesJob: boolean;
  chain: FieldChain;
  isMissing?: boolean;
}

// The plain number pad on iOS has no dash for "5-10".
const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function JobField({ input, namesJob, chain, isMissing }: JobFieldProps): ReactNode {
  const session = useSessionAccess();
  const value = useSession(({ values }) => typedValue(values, input.id));
  const [refusal, setRefusal] = useState<{ problem: string; keptValue: string }>();
  const [isFocused, focusHandlers] = useFocusWithin();
  const next = chain.after(input);
  const filled = trimValue(value);
  const saveDefault = useSaveDefault(input, filled);
  const [isAsking, setIsAsking] = useState(false);

  function fill(text: string): void {
    const problem = valueProblem(text);
    setRefusal(problem ? { problem, keptValue: value } : undefined);
    if (!problem) session.saveBehind((current) => setValue(current, input.id, text));
  }

  function clear(): void {
    fill('');
    void chain.focus(input);
  }

  return (
    <View>
      <TextField
        {...focusHandlers}
        ref={(field) => chain.register(input, field)}
        label={input.placeholder}
        value={value}
        hint={input.defaultValue ?? undefined}
        error={refusal?.keptValue === value ? refusal.problem : undefined}
        needsAttention={isMissing}
        // A corrected name is a wrong name.
        autoCorrect={false}
        keyboardType={takesNumbers(input) ? NUMBER_KEYBOARD : 'default'}
        returnKeyType={next ? 'next' : 'done'}
        submitBehavior={next ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={next && (() => chain.focus(next))}
        onChangeText={fill}
        trailing={
          <>
            {isFocused && filled !== '' && filled !== input.defaultValue && (
              <SaveAsDefault
                {...focusHandlers}
                onPress={namesJob ? () => setIsAsking(true) : saveDefault}
              />
            )}
            {value !== '' && (
              <IconAction
                label={`Clear ${input.placeholder}`}
                icon="close-circle"
                color="quiet"
                onPress={clear}
              />
            )}
          </>
        }
      />
      {input.choices && <QuickPicks choices={input.choices} value={filled} onPick={fill} />}
      {isAsking && (
        <ConfirmDialog
          harmless
          title="Use this in every job?"
          lines={[
            `${input.placeholder} tells your jobs apart. With a default, a message will say "${filled}" whenever the field is empty, with no warning.`,
          ]}
          confirmLabel="Save as default"
          onConfirm={saveDefault}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}
