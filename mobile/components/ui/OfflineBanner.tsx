import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { kitWords } from '@/constants/kitWords';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { useOnline } from '@/services/offline/connection';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function OfflineBanner(): ReactNode {
  if (useOnline()) return null;
  return (
    <Row wrap role="status" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={14} colour={palette.warning} />
      <AppText variant="label" tone="warning">
        {kitWords.offline}
      </AppText>
      <AppText variant="caption" tone="warning">
        {kitWords.offlineDetail}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', rowGap: 0, padding: space.sm, backgroundColor: palette.warningWash },
});
