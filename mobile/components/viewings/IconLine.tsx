import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { palette } from '@/constants/palette';

interface Props {
  icon: IconName;
  text: string;
  tone?: 'ink' | 'quiet' | 'warning';
}

/** One short fact with its icon. */
export function IconLine({ icon, text, tone = 'ink' }: Props): ReactElement {
  return (
    <Row align="flex-start">
      <View style={styles.icon}>
        <Icon name={icon} size={16} colour={tone === 'warning' ? palette.warning : palette.quiet} />
      </View>
      <AppText variant="small" tone={tone} grow>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 } });
