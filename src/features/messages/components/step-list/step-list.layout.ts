import { size, space } from '@/constants/metrics';
import { typeScale } from '@/constants/typography';
import type { Step } from '@/src/domains/workflows/workflow';

const CHARACTERS_IN_A_LINE = 48;

/** Enough for the last section's chip to bring it to the top. No row is shorter than a target. */
export function roomAtEnd(steps: readonly Step[], listHeight: number): number {
  const start = steps.findLastIndex((step) => step.kind === 'section');
  return Math.max(start > 0 ? listHeight - (steps.length - start) * size.target : 0, space.md);
}

/** The list keeps as many rows mounted as this says will fit, and a key reaches all of them. */
export function estimatedRowHeight(steps: readonly Step[], showScripts: boolean): number {
  const previewed = showScripts ? steps.filter((step) => step.kind === 'script') : [];
  const characters = previewed.reduce((sum, { script }) => sum + script.content.length, 0);
  const linesInARow = characters / CHARACTERS_IN_A_LINE / steps.length;
  return size.mainTarget + space.md + Math.round(linesInARow * typeScale.help.lineHeight);
}
