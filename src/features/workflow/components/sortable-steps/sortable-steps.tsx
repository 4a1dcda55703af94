import { memo, useCallback, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';
import { space } from '@/constants/metrics';
import { typeScale } from '@/constants/typography';
import { useRevealAdded } from '@/hooks/use-reveal-added.hook';
import { useTextScale } from '@/hooks/use-screen-size.hook';
import { useSave } from '@/src/domains/store/use-library.hook';
import type { Step } from '@/src/domains/workflows/workflow';
import { moveItem } from '@/src/domains/workflows/workflow.rules';
import { useServices } from '@/src/infrastructure/services';
import { useTouchScrollLock } from '../../hooks/use-touch-scroll-lock.hook';
import type { OnStepAction } from '../../step-actions';
import { StepRow } from '../step-row/step-row';
import { useStyles } from './sortable-steps.styles';

interface SortableStepsProps {
  steps: Step[];
  onAction: OnStepAction;
}

// With no distance to cover first, the drag would claim every scroll and swipe. In a browser it
// must be under the 15 at which the list's own gesture handler takes the pointer.
const DRAG_AFTER_DISTANCE = Platform.OS === 'web' ? 10 : 20;
// The drop is saved once the row has settled, so it settles quickly.
const SETTLE = {
  stiffness: 900,
  damping: 26,
  mass: 0.2,
  overshootClamping: true,
  // With no frames in between, the list leaves a row that was passed twice out of place.
  reduceMotion: ReduceMotion.Never,
};

export const SortableSteps = memo(function SortableSteps({ steps, onAction }: SortableStepsProps) {
  const styles = useStyles();
  const save = useSave();
  const { haptics } = useServices();
  const list = useRevealAdded<FlatList<Step>>(steps.length);
  const lockScrolling = useTouchScrollLock();
  // Holds a dropped row in its new place while the order is being saved.
  const [dropped, setDropped] = useState<Step[]>();
  // Every row has room for two lines, so the list knows each position without measuring.
  const rowHeight = Math.ceil(2 * typeScale.strong.lineHeight * useTextScale()) + space.md;

  const renderStep = useCallback(
    ({ item, drag, isActive }: RenderItemParams<Step>): ReactNode => (
      <StepRow step={item} height={rowHeight} isHeld={isActive} onHold={drag} onAction={onAction} />
    ),
    [rowHeight, onAction],
  );

  function pickUp(): void {
    lockScrolling(true);
    haptics.tap();
  }

  async function drop({ from, to, data }: DragEndParams<Step>): Promise<void> {
    lockScrolling(false);
    const moved = data[to];
    if (!moved || from === to) return;
    setDropped(data);
    await save((library) => moveItem(library, moved.item.id, to - from));
    // The list lets go of a row only on seeing new data, so even a failed order shows for a frame.
    requestAnimationFrame(() => setDropped(undefined));
  }

  return (
    <DraggableFlatList
      ref={list}
      testID="workflow-list"
      data={dropped ?? steps}
      renderItem={renderStep}
      keyExtractor={(step) => step.item.id}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      windowSize={5}
      activationDistance={DRAG_AFTER_DISTANCE}
      animationConfig={SETTLE}
      containerStyle={styles.list}
      onDragBegin={pickUp}
      onDragEnd={drop}
    />
  );
});
