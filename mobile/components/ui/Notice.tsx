import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '@/constants/corners';
import { type Tone, tones } from '@/constants/palette';
import { space } from '@/constants/space';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { TextLink } from './TextLink';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  gold: 'star',
  info: 'info',
  good: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
};

export interface LabelledAction {
  label: string;
  onPress: () => unknown;
}

interface Props {
  /** With no message, nothing is drawn: `<Notice tone="error" message={save.error?.message} />`. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
}

export function Notice({ message, title, tone = 'info', icon = ICONS[tone], action }: Props): ReactNode {
  if (!message) return null;
  return (
    <Row
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].wash }, action && styles.withAction]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={16} colour={tones[tone].ink} />
      </View>
      <Column gap="none" grow>
        {!!title && <AppText variant="label">{title}</AppText>}
        <AppText variant="small" role={tone === 'error' ? 'alert' : undefined}>
          {message}
        </AppText>
        {action && <TextLink {...action} />}
      </Column>
    </Row>
  );
}

/** Says who can see the private things on a screen. */
export const PrivacyNotice = ({ message }: { message: string }): ReactElement => (
  <Notice tone="neutral" icon="lock" message={message} />
);

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: corners.button },
  withAction: { paddingBottom: 0 },
  icon: { paddingTop: 2 },
});
