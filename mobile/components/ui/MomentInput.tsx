import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { formatDay } from '#domain/time';
import { kitWords } from '@/constants/kitWords';
import { palette } from '@/constants/palette';
import { AppText } from './AppText';
import { fieldBox } from './FieldFrame';
import { Icon } from './Icon';
import type { MomentInputProps } from './momentTypes';
import { Tappable } from './Tappable';
import { TextLink } from './TextLink';

const localDay = (day: string, time = '12:00'): Date => new Date(`${day}T${time}:00`);

const KINDS = {
  date: {
    pattern: 'yyyy-MM-dd',
    icon: 'calendar',
    prompt: kitWords.chooseDate,
    show: formatDay,
    read: localDay,
  },
  time: {
    pattern: 'HH:mm',
    icon: 'clock',
    prompt: kitWords.chooseTime,
    show: String,
    read: (time: string) => localDay('2000-01-01', time),
  },
} as const;

/** Opens the system picker: a dialog on Android, and in place on iOS. */
export function MomentInput({
  kind,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: MomentInputProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { pattern, icon, prompt, show, read } = KINDS[kind];
  const inPlace = Platform.OS === 'ios';
  const start = value || (kind === 'time' ? '12:00' : (min ?? format(new Date(), pattern)));

  // Android's dialog goes back to its first value whenever one of its handlers changes.
  const latestChange = useRef(onChange);
  useEffect(() => {
    latestChange.current = onChange;
  });
  const close = useCallback(() => setOpen(false), []);
  const pick = useCallback(
    (_: unknown, picked: Date) => {
      setOpen(inPlace && kind === 'time');
      latestChange.current(format(picked, pattern));
    },
    [inPlace, kind, pattern],
  );
  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={value ? show(value) : prompt}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
        style={[fieldBox.rest, open && fieldBox.focused, invalid && fieldBox.invalid]}
      >
        <AppText grow tone={value ? 'ink' : 'quiet'}>
          {value ? show(value) : prompt}
        </AppText>
        <Icon name={icon} size={18} colour={palette.quiet} />
      </Tappable>
      {open && (
        <DateTimePicker
          testID={`${label} picker`}
          mode={kind}
          display={inPlace ? (kind === 'date' ? 'inline' : 'spinner') : 'default'}
          value={read(start)}
          minimumDate={min ? localDay(min, '00:00') : undefined}
          maximumDate={max ? localDay(max, '23:59') : undefined}
          themeVariant="light"
          accentColor={palette.goldInk}
          onDismiss={close}
          onValueChange={pick}
        />
      )}
      {open && inPlace && (
        <TextLink
          centred
          label={kitWords.done}
          onPress={() => {
            // iOS reports no change when the value that it opened on is the one wanted.
            onChange(start);
            setOpen(false);
          }}
        />
      )}
    </>
  );
}
