import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { AppText } from './AppText';
import { Captioned } from './Captioned';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Stack';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of `icon`: an avatar or a photo. */
  leading?: ReactNode;
  /** A badge or a value. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
  /** Draws a hairline above. */
  divided?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  danger,
  divided,
  ...rest
}: Props): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tone={danger ? 'error' : 'gold'} />)}
      <Captioned caption={subtitle}>
        <AppText variant="strong" tone={danger ? 'error' : 'ink'}>
          {title}
        </AppText>
      </Captioned>
      {trailing}
    </>
  );
  const look = [styles.row, divided && styles.divided];
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Tappable {...rest} onPress={onPress} style={look}>
      {content}
      <Icon name="chevron-right" colour={palette.control} />
    </Tappable>
  );
}

/** A name on the left and its value on the right. `total` is for the last line of a sum. */
export function FactRow({
  label,
  value,
  total,
}: {
  label: string;
  value: string;
  total?: boolean;
}): ReactElement {
  return (
    <Row spread align="flex-start" gap="lg">
      <AppText variant={total ? 'heading' : 'body'} tone={total ? 'ink' : 'quiet'} style={styles.fact}>
        {label}
      </AppText>
      <AppText variant={total ? 'heading' : 'strong'} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm + 2,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
  fact: { flexShrink: 0, maxWidth: '60%' },
  value: { flexShrink: 1, textAlign: 'right' },
});
