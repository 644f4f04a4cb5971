import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { kitWords } from '@/constants/kitWords';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Column, readableWidth, Row } from './Stack';
import { useToastsBelow } from './toastPlace';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  title: string;
  subtitle?: string;
  /** Replaces the back button's action. A pushed screen has the button without asking. */
  onBack?: () => void;
  /** `<IconButton variant="onNavy">`s at the right of the header. */
  actions?: ReactNode;
  /** Stays fixed under the header: a segmented control or filters. */
  toolbar?: ReactNode;
  /** `scroll` pads and spaces its children, `bleed` scrolls without padding, and `fill` is for a PagedList or a map. */
  body?: 'scroll' | 'bleed' | 'fill';
  onRefresh?: () => unknown;
  /** Stays fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The frame of every screen: header, offline banner, body and action bar, clear of notches and the keyboard. */
export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  toolbar,
  body = 'scroll',
  onRefresh,
  footer,
  scrollRef,
  children,
}: Props): ReactElement {
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const keepToastsBelow = useToastsBelow();
  const inTabs = navigation?.getState()?.type === 'tab';
  const goBack = onBack ?? (!inTabs && navigation?.canGoBack() ? () => navigation.goBack() : undefined);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View onLayout={keepToastsBelow}>
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <Row gap="xs" style={[styles.headerRow, goBack && styles.withBack]}>
            {goBack && (
              <IconButton icon="arrow-left" variant="onNavy" label={kitWords.back} onPress={goBack} />
            )}
            <Column gap="none" grow>
              <AppText
                variant={inTabs ? 'title' : 'heading'}
                tone="onNavy"
                level={1}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </AppText>
              {!!subtitle && (
                <AppText variant="small" tone="onNavyGold" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                  {subtitle}
                </AppText>
              )}
            </Column>
            {actions}
          </Row>
        </View>
        <OfflineBanner />
        {!!toolbar && (
          <View style={styles.toolbar}>
            <Column gap="sm" style={styles.toolbarContent}>
              {toolbar}
            </Column>
          </View>
        )}
      </View>
      {body === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        // Focusable, so that a keyboard can scroll a page that holds no control.
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles[body]}
        >
          {children}
        </ScrollView>
      )}
      <View style={[!!footer && styles.footer, !inTabs && { paddingBottom: insets.bottom }]}>
        {!!footer && (
          <Column gap="sm" style={styles.footerContent}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  header: { backgroundColor: palette.navy },
  headerRow: {
    ...readableWidth,
    minHeight: sizes.header,
    paddingVertical: space.sm,
    paddingLeft: space.margin,
    paddingRight: space.sm,
  },
  withBack: { paddingLeft: space.sm },
  toolbar: { backgroundColor: palette.surface, borderBottomWidth: 1, borderBottomColor: palette.hairline },
  toolbarContent: { ...readableWidth, paddingHorizontal: space.margin, paddingVertical: space.sm },
  fill: { flex: 1 },
  scroll: { ...readableWidth, padding: space.margin, paddingBottom: space.xxl, gap: space.lg },
  bleed: readableWidth,
  footer: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.hairline },
  footerContent: { ...readableWidth, paddingHorizontal: space.margin, paddingVertical: space.md },
});
