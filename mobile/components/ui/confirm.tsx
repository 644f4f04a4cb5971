import { type ReactNode, useEffect, useId } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { corners } from '@/constants/corners';
import { kitWords } from '@/constants/kitWords';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Column } from './Stack';

interface Prompt {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useDialog = create<{ hosts: string[]; asking?: Prompt & { settle: (agreed: boolean) => void } }>(
  () => ({ hosts: [] }),
);

function answer(agreed: boolean): void {
  const { asking } = useDialog.getState();
  useDialog.setState({ asking: undefined });
  asking?.settle(agreed);
}

/** Resolves to true if the person agrees. */
export function askToConfirm(prompt: Prompt): Promise<boolean> {
  answer(false);
  return new Promise((settle) => useDialog.setState({ asking: { ...prompt, settle } }));
}

export const askToDiscard = (): Promise<boolean> => askToConfirm({ ...kitWords.discard, danger: true });

/**
 * Draws the question. There is one at the root and one in each open sheet, and the newest does the
 * drawing, because iOS presents a modal only from the modal on top.
 */
export function ConfirmHost(): ReactNode {
  const id = useId();
  const asking = useDialog((state) => (state.hosts.at(-1) === id ? state.asking : undefined));
  useEffect(() => {
    useDialog.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => {
      useDialog.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
      if (useDialog.getState().hosts.length === 0) answer(false);
    };
  }, [id]);

  if (!asking) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={asking.title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.veil}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Column gap="sm">
            <AppText variant="heading" level={2}>
              {asking.title}
            </AppText>
            {!!asking.message && <AppText tone="quiet">{asking.message}</AppText>}
          </Column>
          <Column gap="sm">
            <ActionButton
              variant={asking.danger ? 'danger' : 'gold'}
              label={asking.confirmLabel}
              onPress={() => answer(true)}
            />
            <ActionButton
              variant="secondary"
              label={asking.cancelLabel ?? kitWords.cancel}
              onPress={() => answer(false)}
            />
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  veil: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: palette.veil,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: corners.sheet,
    backgroundColor: palette.surface,
  },
  content: { padding: space.xl, gap: space.margin },
});
