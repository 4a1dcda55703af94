import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

const useStack = create<{ ids: string[] }>(() => ({ ids: [] }));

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

export function onOverlayClosed(listener: () => void): () => void {
  return useStack.subscribe((stack, before) => {
    if (stack.ids.length < before.ids.length) listener();
  });
}
