import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/action-button/action-button';
import { ActionRow } from '@/components/ui/action-row/action-row';
import { Notice } from '@/components/ui/notice/notice';
import { inPortal } from '@/components/ui/overlay/in-portal';
import { Sheet } from '@/components/ui/sheet/sheet';
import type { InputField, Script } from '@/src/domains/library/library.types';
import { isFinished, unknownTagWarning, type Message } from '@/src/domains/rendering/render';
import { useFieldChain } from '../../hooks/use-field-chain.hook';
import { useMessage } from '../../hooks/use-message.hook';
import { useSend } from '../../hooks/use-send.hook';
import { JobField } from '../job-field/job-field';
import { MessageText } from '../message-text/message-text';
import { StaleJobQuestion } from '../stale-job-question/stale-job-question';
import { useStyles } from './result-sheet.styles';

interface ResultSheetProps {
  script: Script;
  workflowInputs: readonly InputField[];
  onClose: () => void;
}

function warningsFor({ missing, unknown }: Message): string[] {
  const names = missing.map((input) => input.placeholder).join(', ');
  return [...(names ? [`Missing: ${names}`] : []), ...unknown.map(unknownTagWarning)];
}

export const ResultSheet = inPortal(function ResultSheet({
  script,
  workflowInputs,
  onClose,
}: ResultSheetProps) {
  const styles = useStyles();
  const message = useMessage(script);
  const { copy, share } = useSend(script);

  // A field stays once it has appeared, or it would vanish at its first key.
  const [askedIds, setAskedIds] = useState<string[]>([]);
  const newlyMissing = message.missing.map(({ id }) => id).filter((id) => !askedIds.includes(id));
  if (newlyMissing.length > 0) setAskedIds([...askedIds, ...newlyMissing]);

  const fields = message.used.filter(
    ({ id }) => askedIds.includes(id) || !workflowInputs.some((shown) => shown.id === id),
  );
  const chain = useFieldChain(fields);

  async function copyAndClose(): Promise<void> {
    if (await copy()) onClose();
  }

  return (
    <Sheet
      title={script.buttonTitle}
      onClose={onClose}
      footer={
        <ActionRow>
          <ActionButton
            large
            label="Share"
            icon="share-outline"
            kind="outlined"
            grow={1}
            onPress={share}
          />
          <ActionButton
            large
            label={isFinished(message) ? 'Copy' : 'Copy anyway'}
            icon="copy-outline"
            grow={8}
            onPress={copyAndClose}
          />
        </ActionRow>
      }
    >
      <StaleJobQuestion firstInput={workflowInputs[0]} />
      <View style={styles.bubble}>
        <MessageText testID="result-text" message={message} variant="message" selectable />
      </View>
      {warningsFor(message).map((warning) => (
        <Notice key={warning} testID="result-warning" text={warning} />
      ))}
      {fields.map((input) => (
        <View key={input.id} style={styles.field}>
          <JobField
            input={input}
            namesJob={input.id === workflowInputs[0]?.id}
            chain={chain}
            isMissing={message.missing.includes(input)}
          />
        </View>
      ))}
    </Sheet>
  );
});
