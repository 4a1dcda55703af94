import { useEffect, useRef, type RefObject } from 'react';

interface Scrollable {
  scrollToEnd(options: { animated: boolean }): unknown;
}

/** A ref for a list whose new rows go last. It scrolls to each as it is added. */
export function useRevealAdded<List extends Scrollable>(count: number): RefObject<List | null> {
  const list = useRef<List>(null);
  const lastCount = useRef(count);

  useEffect(() => {
    const hasGrown = count > lastCount.current;
    lastCount.current = count;
    // A frame later, when the list has been laid out with the new row.
    if (hasGrown) requestAnimationFrame(() => list.current?.scrollToEnd({ animated: false }));
  }, [count]);

  return list;
}
