import { useMemo } from 'react';
import { useLibrary } from '../store/use-library.hook';
import { platformsUsing, stepsOf, type Step, type WorkflowSources } from './workflow';

export function useWorkflowSources(): WorkflowSources {
  return useLibrary(({ inputs, scripts, workflowItems }) => ({ inputs, scripts, workflowItems }));
}

export function useSteps(platformId: string): Step[] {
  const sources = useWorkflowSources();
  return useMemo(() => stepsOf(sources, platformId), [sources, platformId]);
}

/** The names of the platforms whose workflows hold an input or a script. */
export function useWorkflowNames(kind: 'input' | 'script', refId: string): string[] {
  const sources = useLibrary(({ platforms, workflowItems }) => ({ platforms, workflowItems }));
  return useMemo(
    () => platformsUsing(sources, kind, refId).map((platform) => platform.name),
    [sources, kind, refId],
  );
}
