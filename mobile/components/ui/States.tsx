import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '@/constants/corners';
import { kitWords } from '@/constants/kitWords';
import { palette, type Tone } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { CallError, messageOf } from '@/services/api/CallError';
import { useOnline } from '@/services/offline/connection';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import type { LabelledAction } from './Notice';
import { Panel } from './Panel';
import { Column } from './Stack';

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: LabelledAction;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, tone, children }: EmptyProps): ReactElement {
  return (
    <Column align="center" gap="lg" style={styles.empty}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <Column gap="sm">
        <AppText variant="heading" level={2} centred>
          {title}
        </AppText>
        {!!message && (
          <AppText tone="quiet" centred>
            {message}
          </AppText>
        )}
      </Column>
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

function FailedState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const words = useOnline()
    ? ({ icon: 'alert-circle', title: kitWords.loadFailed, message: messageOf(error) } as const)
    : ({ icon: 'wifi-off', title: kitWords.offlineTitle, message: kitWords.offlineAdvice } as const);
  return (
    <EmptyState {...words} tone="neutral">
      <ActionButton variant="secondary" icon="refresh-cw" label={kitWords.retry} onPress={onRetry} />
    </EmptyState>
  );
}

/** For what is gone or private, where trying again would not help. */
function RefusedState({ reason }: { reason: string }): ReactElement {
  const navigation = useContext(NavigationContext);
  return (
    <EmptyState icon="slash" tone="neutral" title={kitWords.unavailable} message={reason}>
      {navigation?.canGoBack() && (
        <ActionButton variant="secondary" label={kitWords.goBack} onPress={() => navigation.goBack()} />
      )}
    </EmptyState>
  );
}

/** Grey cards in the shape of what is loading. */
export function LoadingCards({ count = 3, photo }: { count?: number; photo?: boolean }): ReactElement {
  return (
    <Column gap="lg" accessible role="progressbar" aria-label={kitWords.loading}>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index} variant="flush">
          {photo && <View style={styles.photo} />}
          <Column style={styles.lines}>
            <View style={[styles.line, styles.short]} />
            <View style={styles.line} />
          </Column>
        </Panel>
      ))}
    </Column>
  );
}

/** The part of a React Query result that is needed to draw its state. */
export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface LoadedProps<T> {
  query: Loadable<T>;
  loading?: ReactNode;
  children: (data: T) => ReactNode;
}

/** Draws a query's data, even if stale; failing that its error, or a skeleton. */
export function Loaded<T>({ query, loading = <LoadingCards />, children }: LoadedProps<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error instanceof CallError && query.error.isRefusal)
    return <RefusedState reason={query.error.message} />;
  return query.error ? <FailedState error={query.error} onRetry={query.refetch} /> : loading;
}

const styles = StyleSheet.create({
  empty: {
    paddingVertical: space.xxl,
    paddingHorizontal: space.sm,
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
  },
  action: { minWidth: 200 },
  photo: { height: sizes.cardPhoto, backgroundColor: palette.sunken },
  lines: { padding: space.margin },
  line: { height: 14, borderRadius: corners.field, backgroundColor: palette.sunken },
  short: { width: '45%', height: 20 },
});
