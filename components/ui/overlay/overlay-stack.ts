import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';
import { catchSecondTap } from '../double-tap-shield/double-tap-shield';

const useStack = create<{ ids: string[] }>(() => ({ ids: [] }));

// When an overlay opens or closes, something else is suddenly under the finger.
useStack.subscribe(catchSecondTap);

export function useStackedId(): string {
  const id = useId();
  useLayoutEffect(() => {
    useStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useStack.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
  }, [id]);
  return id;
}

/** With no id, asks about the page beneath every overlay. */
export function useIsOnTop(id?: string): boolean {
  return useStack(({ ids }) => ids.at(-1) === id || (id !== undefined && !ids.includes(id)));
}
