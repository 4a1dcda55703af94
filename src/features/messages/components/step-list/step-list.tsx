import { memo, useCallback, useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text/app-text';
import { LongList, type LongListHandle } from '@/components/ui/long-list/long-list';
import { space } from '@/constants/metrics';
import type { InputField, Script } from '@/src/domains/library/library.types';
import type { Step } from '@/src/domains/workflows/workflow';
import type { FieldChain } from '../../hooks/use-field-chain.hook';
import { useSession } from '../../hooks/use-session.hook';
import { JobField } from '../job-field/job-field';
import { ScriptButton } from '../script-button/script-button';
import { SectionChips } from '../section-chips/section-chips';
import { estimatedRowHeight, roomAtEnd } from './step-list.layout';
import { useStyles } from './step-list.styles';

interface StepListProps {
  list: RefObject<LongListHandle | null>;
  steps: Step[];
  inputs: readonly InputField[];
  chain: FieldChain;
  onOpenScript: (script: Script) => void;
}

const idOf = (step: Step): string => step.item.id;
const kindOf = (step: Step): string => step.kind;

export const StepList = memo(function StepList({
  list,
  steps,
  inputs,
  chain,
  onOpenScript,
}: StepListProps) {
  const styles = useStyles();
  const showScripts = useSession((session) => session.showScripts);
  const [topIndex, setTopIndex] = useState(0);
  const [height, setHeight] = useState(0);

  function followScroll(): void {
    if (!list.current) return;
    const { start, scroll, positionAtIndex } = list.current.getState();
    // A sliver of the row above does not count: a jump can leave a fraction of a pixel of it.
    setTopIndex(positionAtIndex(start + 1) - scroll < space.md ? start + 1 : start);
  }

  const renderStep = useCallback(
    ({ item: step }: { item: Step }): ReactNode => (
      <View style={[styles.step, styles[step.kind]]}>
        {step.kind === 'section' && (
          <AppText role="heading" aria-level={2} variant="heading">
            {step.title}
          </AppText>
        )}
        {step.kind === 'input' && (
          <JobField input={step.input} namesJob={step.input === inputs[0]} chain={chain} />
        )}
        {step.kind === 'script' && (
          <ScriptButton script={step.script} workflowInputs={inputs} onOpen={onOpenScript} />
        )}
      </View>
    ),
    [styles, inputs, chain, onOpenScript],
  );

  return (
    <>
      <SectionChips
        steps={steps}
        topIndex={topIndex}
        onJump={(index) => list.current?.scrollToIndex({ index, animated: false })}
      />
      <View
        testID="message-list"
        style={styles.list}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <LongList
          ref={list}
          data={steps}
          extraData={renderStep}
          renderItem={renderStep}
          keyExtractor={idOf}
          getItemType={kindOf}
          estimatedItemSize={estimatedRowHeight(steps, showScripts)}
          contentContainerStyle={{ paddingBottom: roomAtEnd(steps, height) }}
          onScroll={followScroll}
          onFirstVisibleItemChanged={followScroll}
        />
      </View>
    </>
  );
});
