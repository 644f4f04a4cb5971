import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { corners } from '@/constants/corners';
import { depth } from '@/constants/depth';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { AppText } from './AppText';
import { Captioned } from './Captioned';
import { Column, Row } from './Stack';
import { Tappable } from './Tappable';

interface HeadingProps {
  title?: string;
  subtitle?: string;
  /** A link or badge opposite the title. */
  action?: ReactNode;
}

function Heading({ title, subtitle, action }: HeadingProps): ReactNode {
  if (!title) return null;
  return (
    <Row>
      <Captioned caption={subtitle}>
        <AppText variant="heading" level={2}>
          {title}
        </AppText>
      </Captioned>
      {action}
    </Row>
  );
}

interface PanelProps extends HeadingProps {
  children?: ReactNode;
  /** `rows` suits a run of ListRows; `flush` has no padding, for photos and maps. */
  variant?: 'plain' | 'rows' | 'flush' | 'highlight' | 'navy';
  /** Makes the whole card one button. It must then hold no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** The white card. */
export function Panel({
  title,
  subtitle,
  action,
  children,
  variant = 'plain',
  onPress,
  style,
  ...rest
}: PanelProps): ReactElement {
  const content = (
    <>
      <Heading title={title} subtitle={subtitle} action={action} />
      {children}
    </>
  );
  const look = [styles.panel, styles[variant], style];
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={look}>
      {content}
    </Tappable>
  ) : (
    <View {...(rest['aria-label'] && { role: 'group' })} {...rest} style={look}>
      {content}
    </View>
  );
}

/** A heading on the page, over the cards that belong to it. */
export function Section({
  children,
  ...heading
}: HeadingProps & { title: string; children?: ReactNode }): ReactElement {
  return (
    <Column>
      <Heading {...heading} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: palette.surface,
    borderRadius: corners.card,
    padding: space.lg,
    gap: space.md,
    ...depth.card,
  },
  plain: {},
  rows: { paddingVertical: space.xs, gap: 0 },
  flush: { padding: 0, gap: 0, overflow: 'hidden' },
  highlight: { borderWidth: 1.5, borderColor: palette.gold },
  navy: { backgroundColor: palette.navy },
});
