import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '@/constants/corners';
import { depth } from '@/constants/depth';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { AppText } from './AppText';
import type { OneChoiceProps } from './Chips';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** Two to four short choices on one track. Where large text leaves no room, they wrap whole. */
export function Segments<V>({ options, value, onChange, ...field }: OneChoiceProps<V>): ReactElement {
  return (
    <FieldFrame {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.track}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={selected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, selected && styles.selected]}
            >
              {option.icon && (
                <Icon name={option.icon} size={16} colour={selected ? palette.goldInk : palette.quiet} />
              )}
              <AppText variant="label" tone={selected ? 'ink' : 'quiet'} centred style={styles.label}>
                {option.label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: corners.button,
    backgroundColor: palette.sunken,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
    borderRadius: corners.button - 2,
    borderWidth: 1,
    borderColor: palette.clear,
  },
  selected: { backgroundColor: palette.surface, borderColor: palette.gold, ...depth.card },
  label: { flexShrink: 1 },
});
