import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

const STATE_WORDS = { done: 'Done', current: 'Now', upcoming: 'To come' };

export interface TimelineStep {
  title: string;
  detail?: string;
  state: keyof typeof STATE_WORDS;
  /** Shown under the step, such as its button. */
  content?: ReactNode;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  return (
    <View role="list">
      {steps.map(({ title, detail, state, content }, index) => {
        const last = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" align="stretch" gap="md">
            <Column gap="none" align="center">
              <View accessible role="img" aria-label={STATE_WORDS[state]} style={[styles.dot, styles[state]]}>
                {state === 'done' && <Icon name="check" size={14} colour={palette.gold} />}
              </View>
              {!last && <View style={[styles.line, state === 'done' && styles.done]} />}
            </Column>
            <Column gap="xs" grow style={!last && styles.spaced}>
              <AppText variant="strong" tone={state === 'upcoming' ? 'quiet' : 'ink'}>
                {title}
              </AppText>
              {!!detail && (
                <AppText variant="small" tone="quiet">
                  {detail}
                </AppText>
              )}
              {content}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 24, height: 24, borderRadius: corners.pill, alignItems: 'center', justifyContent: 'center' },
  done: { backgroundColor: palette.navy },
  current: { borderWidth: 7, borderColor: palette.gold },
  upcoming: { borderWidth: 2, borderColor: palette.outline },
  line: { flex: 1, width: 2, backgroundColor: palette.outline },
  spaced: { paddingBottom: space.margin },
});
