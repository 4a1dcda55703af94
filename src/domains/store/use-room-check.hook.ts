import { useServices } from '@/src/infrastructure/services';
import { countProblem, type Counted } from '../library/limits';

/** Refuses an add at its limit before a form opens, so that nothing is typed in vain. */
export function useRoomCheck(counted: Counted, count: number): (add: () => void) => void {
  const { toasts } = useServices();
  return (add) => {
    const problem = countProblem(counted, count + 1);
    if (problem) toasts.show({ tone: 'problem', title: problem });
    else add();
  };
}
