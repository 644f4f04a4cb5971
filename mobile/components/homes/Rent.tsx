import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatPounds } from '#domain/money';
import { AppText } from '@/components/ui/AppText';
import { homeWords } from '@/constants/homeWords';
import type { TextVariant } from '@/constants/typeScale';

export function Rent({ pounds, variant = 'title' }: { pounds: number; variant?: TextVariant }): ReactElement {
  return (
    <AppText variant={variant}>
      {formatPounds(pounds)}
      <AppText variant="small" tone="quiet" style={styles.period}>{` ${homeWords.perMonth}`}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({ period: { letterSpacing: 0 } });
