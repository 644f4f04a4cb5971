import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Column } from '@/components/ui/Stack';
import { entryWords } from '@/constants/accountWording';
import { corners } from '@/constants/corners';
import { kitWords } from '@/constants/kitWords';
import { gradients, palette } from '@/constants/palette';
import { shellWording } from '@/constants/shellWording';
import { sizes, space } from '@/constants/space';
import { usePendingLink } from '@/stores/pendingLink';

const MARK = require('@/assets/mark.png');

interface Props {
  title: string;
  /** With a back button the brand is drawn small, to leave room for a longer form. */
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of the screens before signing in: the brand on navy, above a white panel. */
export function EntryFrame({ title, onBack, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const invited = usePendingLink(({ path }) => path?.startsWith('join'));
  const homeWaits = usePendingLink(({ path }) => path?.startsWith('homes/'));
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <OfflineBanner />
      <ScrollView
        style={styles.scroll}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <LinearGradient colors={gradients.navy} style={styles.brand}>
          {onBack ? (
            <View style={styles.bar}>
              <IconButton icon="arrow-left" variant="onNavy" label={kitWords.back} onPress={onBack} />
              <Image source={MARK} style={styles.smallMark} aria-hidden />
              <AppText variant="heading" tone="onNavy" grow>
                {shellWording.appName}
              </AppText>
            </View>
          ) : (
            <Column align="center" gap="xs" style={styles.hero}>
              <Image source={MARK} style={styles.mark} aria-hidden />
              <AppText variant="display" tone="onNavy" centred>
                {shellWording.appName}
              </AppText>
              <AppText centred style={styles.tagline}>
                {entryWords.tagline}
              </AppText>
            </Column>
          )}
        </LinearGradient>
        <View style={[styles.panel, { paddingBottom: insets.bottom + space.xl }]}>
          <Column gap="lg" style={styles.form}>
            <AppText variant="title" level={1}>
              {title}
            </AppText>
            {invited && <Notice tone="gold" icon="users" message={entryWords.invited} />}
            {homeWaits && <Notice tone="gold" icon="home" message={entryWords.homeWaits} />}
            {children}
          </Column>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.navy },
  scroll: { backgroundColor: palette.surface },
  content: { flexGrow: 1 },
  brand: { paddingBottom: corners.sheet },
  hero: { padding: space.xl, paddingTop: space.xxl },
  mark: { width: 72, height: 72 },
  tagline: { color: palette.goldLight },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingVertical: space.lg,
  },
  smallMark: { width: 32, height: 32 },
  panel: {
    flexGrow: 1,
    marginTop: -corners.sheet,
    paddingTop: space.xl,
    paddingHorizontal: space.margin,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: palette.surface,
  },
  form: { width: '100%', maxWidth: sizes.dialog, alignSelf: 'center' },
});
