import { useMemo } from 'react';
import { useLibrary } from '../store/use-library.hook';
import {
  platformsUsing,
  stepCounts,
  stepsOf,
  workflowCountsOfInputs,
  type Placements,
  type Step,
  type WorkflowSources,
} from './workflow';

function useSources(): WorkflowSources {
  return useLibrary(({ inputs, scripts, workflowItems }) => ({ inputs, scripts, workflowItems }));
}

function usePlacements(): Placements {
  return useLibrary(({ platforms, workflowItems }) => ({ platforms, workflowItems }));
}

export function useSteps(platformId: string): Step[] {
  const sources = useSources();
  return useMemo(() => stepsOf(sources, platformId), [sources, platformId]);
}

export function useStepCounts(): Map<string, number> {
  const sources = useSources();
  return useMemo(() => stepCounts(sources), [sources]);
}

export function useWorkflowCountsOfInputs(): Map<string, number> {
  const placements = usePlacements();
  return useMemo(() => workflowCountsOfInputs(placements), [placements]);
}

/** The names of the platforms whose workflows hold an input or a script. */
export function useWorkflowNames(kind: 'input' | 'script', refId: string): string[] {
  const placements = usePlacements();
  return useMemo(
    () => platformsUsing(placements, kind, refId).map((platform) => platform.name),
    [placements, kind, refId],
  );
}
