import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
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

const useDialog = create<{ asking?: Prompt & { settle: (agreed: boolean) => void } }>(() => ({}));

function answer(agreed: boolean): void {
  const { asking } = useDialog.getState();
  useDialog.setState({ asking: undefined });
  asking?.settle(agreed);
}

export const withdrawQuestion = (): void => answer(false);

/** Resolves to true if the person agrees. */
export function askToConfirm(prompt: Prompt): Promise<boolean> {
  withdrawQuestion();
  return new Promise((settle) => useDialog.setState({ asking: { ...prompt, settle } }));
}

export const askToDiscard = (): Promise<boolean> => askToConfirm({ ...kitWords.discard, danger: true });

export function ConfirmDialog({ inSheet }: { inSheet: boolean }): ReactNode {
  const asking = useDialog((state) => state.asking);
  // iOS can leave a modal stuck on screen when it closes together with one above it, as on "Discard".
  const inPlace = inSheet && Platform.OS === 'ios';
  useEffect(() => {
    if (asking && inPlace) Keyboard.dismiss();
  }, [asking, inPlace]);
  if (!asking) return null;
  const dialog = (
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
          onPress={withdrawQuestion}
        />
      </Column>
    </ScrollView>
  );
  return inPlace ? (
    <View accessibilityViewIsModal aria-label={asking.title} style={[StyleSheet.absoluteFill, styles.veil]}>
      {dialog}
    </View>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={asking.title}
      onRequestClose={withdrawQuestion}
    >
      <View style={styles.veil}>{dialog}</View>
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
