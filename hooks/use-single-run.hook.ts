import { useRef } from 'react';

/** Makes a double tap count once: the action can run again only after it resolved with false. */
export function useSingleRun<Args extends unknown[]>(
  action: (...args: Args) => Promise<boolean> | boolean,
): (...args: Args) => Promise<void> {
  const spent = useRef(false);
  return async (...args) => {
    if (spent.current) return;
    spent.current = true;
    spent.current = await action(...args);
  };
}
