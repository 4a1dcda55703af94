import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state/empty-state';
import type { LongListHandle } from '@/components/ui/long-list/long-list';
import { useTabs } from '@/src/config/use-tabs.hook';
import type { InputField, Platform, Script } from '@/src/domains/library/library.types';
import { useSteps } from '@/src/domains/workflows/use-workflow.hook';
import { inputsIn, pointsAt } from '@/src/domains/workflows/workflow';
import { useFieldChain } from '../hooks/use-field-chain.hook';
import { JobSwitcher } from './job-switcher/job-switcher';
import { MessagesFooter } from './messages-footer/messages-footer';
import { MessagesHeader } from './messages-header/messages-header';
import { ResultSheet } from './result-sheet/result-sheet';
import { StaleJobQuestion } from './stale-job-question/stale-job-question';
import { StepList } from './step-list/step-list';

/** Watches no typed value itself, so a key never renders the whole screen. */
export function PlatformMessages({ platform }: { platform: Platform }): ReactNode {
  const tabs = useTabs();
  const steps = useSteps(platform.id);
  const inputs = useMemo(() => inputsIn(steps), [steps]);
  const [firstInput] = inputs;
  const [openScript, setOpenScript] = useState<Script>();
  const list = useRef<LongListHandle>(null);

  const reveal = useCallback(
    async (input: InputField) => {
      const index = steps.findIndex((step) => pointsAt(step.item, 'input', input.id));
      await list.current?.scrollToIndex({ index, animated: false });
    },
    [steps],
  );
  const chain = useFieldChain(inputs, reveal);

  async function returnToTop(): Promise<void> {
    await list.current?.scrollToIndex({ index: 0, animated: false });
  }

  async function beginJob(): Promise<void> {
    await returnToTop();
    if (firstInput) await chain.focus(firstInput);
  }

  if (steps.length === 0) {
    return (
      <>
        <MessagesHeader platform={platform} />
        <EmptyState
          icon="list-outline"
          title="This workflow is empty"
          help="Add inputs and scripts to it, and they appear here as fields and buttons."
          action={{
            label: 'Build the workflow',
            onPress: () => tabs.navigate('Workflow', { platformId: platform.id }),
          }}
        />
      </>
    );
  }
  return (
    <>
      <MessagesHeader platform={platform} onJobAdded={beginJob} />
      <StepList
        list={list}
        steps={steps}
        inputs={inputs}
        chain={chain}
        onOpenScript={setOpenScript}
      />
      <StaleJobQuestion pinned firstInput={firstInput} onFreshStart={returnToTop} />
      <JobSwitcher firstInput={firstInput} />
      <MessagesFooter platformName={platform.name} onCleared={returnToTop} />
      {openScript && (
        <ResultSheet
          script={openScript}
          workflowInputs={inputs}
          onClose={() => setOpenScript(undefined)}
        />
      )}
    </>
  );
}
