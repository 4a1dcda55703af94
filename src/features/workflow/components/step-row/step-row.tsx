import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/app-text/app-text';
import { IconAction } from '@/components/ui/icon-action/icon-action';
import { Icon } from '@/components/ui/icon/icon';
import { Tappable } from '@/components/ui/tappable/tappable';
import { tagOf } from '@/src/domains/rendering/tags';
import type { Step } from '@/src/domains/workflows/workflow';
import { actionsFor, type OnStepAction } from '../../step-actions';
import { useStyles } from './step-row.styles';

interface StepRowProps {
  step: Step;
  height: number;
  isHeld: boolean;
  onHold: () => void;
  onAction: OnStepAction;
}

const ICONS = {
  section: 'bookmark',
  input: 'create-outline',
  script: 'document-text-outline',
} as const;
const HOLD_MS = 250;

export function StepRow({ step, height, isHeld, onHold, onAction }: StepRowProps): ReactNode {
  const styles = useStyles();
  // Until a swipe uncovers it, Delete must not be there for the Tab key or a screen reader.
  const [isSwiped, setIsSwiped] = useState(false);
  const isSection = step.kind === 'section';
  const holding = { delayLongPress: HOLD_MS, onLongPress: onHold };

  const renderDelete = (): ReactNode => (
    <View style={styles.deleteSlot}>
      {isSwiped && (
        <Tappable
          label={`Delete ${step.title}`}
          style={styles.delete}
          onPress={() => onAction(step, 'delete')}
        >
          <AppText variant="label" color="onPrimary">
            Delete
          </AppText>
        </Tappable>
      )}
    </View>
  );

  return (
    <View testID="workflow-item" style={[styles.slot, { height }]}>
      <Swipeable
        enabled={!isHeld}
        overshootRight={false}
        renderRightActions={renderDelete}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        containerStyle={styles.fill}
        childrenContainerStyle={styles.fill}
      >
        <View style={[styles.card, isSection && styles.sectionCard, isHeld && styles.heldCard]}>
          <Tappable
            {...holding}
            label={step.title}
            accessibilityHint={step.kind}
            accessibilityActions={actionsFor(step).map(({ id, label }) => ({ name: id, label }))}
            onAccessibilityAction={({ nativeEvent }) => onAction(step, nativeEvent.actionName)}
            style={styles.body}
            onPress={() => isSwiped || onAction(step, isSection ? 'rename' : 'menu')}
          >
            <Icon name={ICONS[step.kind]} color={isSection ? 'primary' : 'quiet'} size="sm" />
            <AppText
              variant={isSection ? 'strong' : 'body'}
              color={isSection ? 'primary' : 'text'}
              numberOfLines={2}
              style={styles.fill}
            >
              {step.kind === 'input' ? tagOf(step.title) : step.title}
            </AppText>
          </Tappable>
          <IconAction
            {...holding}
            label={`Options for ${step.title}`}
            icon="reorder-three"
            color="quiet"
            onPress={() => isSwiped || onAction(step, 'menu')}
          />
        </View>
      </Swipeable>
    </View>
  );
}
