import { memo, useCallback, useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text/app-text';
import { LongList, type LongListHandle } from '@/components/ui/long-list/long-list';
import type { Script } from '@/src/domains/library/library.types';
import type { Step } from '@/src/domains/workflows/workflow';
import type { FieldChain } from '../../hooks/use-field-chain.hook';
import { JobField } from '../job-field/job-field';
import { ScriptButton } from '../script-button/script-button';
import { SectionChips } from '../section-chips/section-chips';
import { useStyles } from './step-list.styles';

interface StepListProps {
  list: RefObject<LongListHandle | null>;
  steps: Step[];
  chain: FieldChain;
  onOpenScript: (script: Script) => void;
}

const idOf = (step: Step): string => step.item.id;
const kindOf = (step: Step): string => step.kind;

export const StepList = memo(function StepList({
  list,
  steps,
  chain,
  onOpenScript,
}: StepListProps) {
  const styles = useStyles();
  const [topIndex, setTopIndex] = useState(0);
  const lastSectionIndex = steps.findLastIndex((step) => step.kind === 'section');

  const renderStep = useCallback(
    ({ item: step }: { item: Step }): ReactNode => (
      <View style={[styles.step, styles[step.kind]]}>
        {step.kind === 'section' && (
          <AppText role="heading" aria-level={2} variant="heading">
            {step.title}
          </AppText>
        )}
        {step.kind === 'input' && <JobField input={step.input} chain={chain} />}
        {step.kind === 'script' && <ScriptButton script={step.script} onOpen={onOpenScript} />}
      </View>
    ),
    [styles, chain, onOpenScript],
  );

  return (
    <>
      <SectionChips
        steps={steps}
        topIndex={topIndex}
        onJump={(index) => list.current?.scrollToIndex({ index, animated: false })}
      />
      <LongList
        ref={list}
        testID="message-list"
        data={steps}
        extraData={renderStep}
        renderItem={renderStep}
        keyExtractor={idOf}
        getItemType={kindOf}
        // Room under the last section, so that its chip can bring it to the top too.
        anchoredEndSpace={lastSectionIndex > 0 ? { anchorIndex: lastSectionIndex } : undefined}
        onFirstVisibleItemChanged={({ index }) => setTopIndex(index)}
      />
    </>
  );
});
