import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners } from '@/constants/corners';
import { kitWords } from '@/constants/kitWords';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { GestureRoot } from '@/providers/GestureRoot';
import { AppText } from './AppText';
import { askToDiscard } from './confirm';
import { IconButton } from './IconButton';
import { Overlays } from './Overlays';
import { Column, readableWidth, Row } from './Stack';
import { Tappable } from './Tappable';
import { useCloseWithScreen } from './useCloseWithScreen';
import { useLeaveGuard } from './useLeaveGuard';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Closing it, or leaving the screen beneath it, asks first. */
  unsaved?: boolean;
  /** Buttons that stay fixed under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const RISE_FROM = 48;
const DISMISS_AFTER = 80;
const useNativeDriver = Platform.OS !== 'web';

/** Shown for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, unsaved, footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(RISE_FROM));
  const [drags, setDrags] = useState(0);

  // A browser's Back leaves the screen beneath without closing the sheet first.
  useLeaveGuard(!!unsaved);
  useCloseWithScreen(!!unsaved, onClose);
  const close = async (): Promise<void> => {
    if (!unsaved || (await askToDiscard())) onClose();
  };

  const latestClose = useRef(close);
  useEffect(() => {
    latestClose.current = close;
  });

  // Rises into place on opening, and again after each drag.
  useEffect(() => {
    const settle = Animated.timing(drop, { toValue: 0, duration: 160, useNativeDriver });
    settle.start();
    return () => settle.stop();
  }, [drop, drags]);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => drop.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => {
          setDrags((count) => count + 1);
          if (dy > DISMISS_AFTER) void latestClose.current();
        },
      }),
    [drop],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <GestureRoot>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.veil, { paddingTop: insets.top + space.xxl + space.sm }]}
        >
          <Tappable role="none" aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
          <Animated.View
            style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY: drop }] }]}
          >
            <Row align="flex-start" style={styles.header}>
              <Column gap="none" grow {...drag.panHandlers} style={styles.heading}>
                <AppText variant="heading" level={2}>
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText variant="small" tone="quiet">
                    {subtitle}
                  </AppText>
                )}
              </Column>
              <IconButton icon="x" label={kitWords.close} onPress={close} style={styles.close} />
            </Row>
            <View style={styles.handle} />
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {!!footer && (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
        <Overlays inSheet />
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  veil: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.veil },
  sheet: {
    ...readableWidth,
    flexShrink: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: palette.surface,
  },
  handle: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: corners.pill,
    backgroundColor: palette.outline,
    pointerEvents: 'none',
  },
  header: { paddingLeft: space.margin, paddingRight: space.sm },
  heading: { paddingTop: space.xl, paddingBottom: space.sm },
  close: { marginTop: space.md + 2 },
  body: { flexGrow: 0 },
  content: { padding: space.margin, paddingTop: space.sm, gap: space.lg },
  footer: {
    paddingHorizontal: space.margin,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
