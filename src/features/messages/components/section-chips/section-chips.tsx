import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/app-text/app-text';
import { Tappable } from '@/components/ui/tappable/tappable';
import { space } from '@/constants/metrics';
import type { Step } from '@/src/domains/workflows/workflow';
import { useStyles } from './section-chips.styles';

interface SectionChipsProps {
  steps: readonly Step[];
  /** The step at the top of the list. Its section's chip is the current one. */
  topIndex: number;
  onJump: (index: number) => void;
}

// Enough of the previous chip stays in view to be tapped.
const LEAD = space.xxl + space.lg;

export function SectionChips({ steps, topIndex, onJump }: SectionChipsProps): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const currentChip = useRef<View>(null);
  const sections = steps.flatMap((step, index) => (step.kind === 'section' ? { step, index } : []));
  const current = sections.findLast(({ index }) => index <= topIndex)?.step;

  useEffect(() => {
    if (!row.current) return;
    currentChip.current?.measureLayout(row.current, (x) =>
      scroller.current?.scrollTo({ x: Math.max(0, x - LEAD) }),
    );
  }, [current]);

  if (sections.length === 0) return null;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      <View ref={row} style={styles.row}>
        {sections.map(({ step, index }) => (
          <Tappable
            key={step.item.id}
            ref={step === current ? currentChip : undefined}
            label={step.title}
            selected={step === current}
            style={[styles.chip, step === current && styles.currentChip]}
            onPress={() => onJump(index)}
          >
            <AppText variant="label" color={step === current ? 'onPrimary' : 'text'}>
              {step.title}
            </AppText>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}
