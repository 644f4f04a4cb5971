import type { ComponentProps, ReactElement } from 'react';
import { toleratedMinutes } from '#domain/matching/commute';
import { type CommuterInput, SEARCH_LIMITS, TRAVEL_MODES } from '#domain/searches/search';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Segments } from '@/components/ui/Segments';
import { SliderField } from '@/components/ui/SliderField';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { commuterWords, modeWords, searchWords } from '@/constants/searchWords';

export const blankCommuter = (label = ''): CommuterInput => ({
  label,
  destAddress: '',
  mode: 'transit',
  maxMinutes: 40,
});

export type CommuterErrors = Partial<Record<keyof CommuterInput, string>>;

const MODES = TRAVEL_MODES.map((value) => ({ value, label: modeWords[value].label }));

interface Props {
  value: CommuterInput;
  onChange: (commuter: CommuterInput) => void;
  errors?: CommuterErrors;
  /** Its places are offered first. */
  city?: ComponentProps<typeof PlacePicker>['city'];
}

/** One person's commute: who, where to, how and for how long. */
export function CommuterFields({ value, onChange, errors = {}, city }: Props): ReactElement {
  const change = (some: Partial<CommuterInput>): void => onChange({ ...value, ...some });
  return (
    <Column gap="lg">
      <TextField
        label={commuterWords.name}
        placeholder={commuterWords.nameExample}
        autoCapitalize="words"
        value={value.label}
        onChangeText={(label) => change({ label })}
        error={errors.label}
      />
      <PlacePicker
        kind="destination"
        label={commuterWords.destination}
        city={city}
        text={value.destAddress}
        error={errors.destAddress ?? errors.destLat ?? errors.destLon}
        onChangeText={(destAddress) =>
          change({ destAddress, destLat: undefined, destLon: undefined, approximate: undefined })
        }
        onPick={({ name, lat, lon, approximate }) =>
          change({ destAddress: name, destLat: lat, destLon: lon, approximate })
        }
      />
      <Segments
        label={commuterWords.mode}
        options={MODES}
        value={value.mode}
        onChange={(mode) => change({ mode })}
        error={errors.mode}
      />
      <SliderField
        {...SEARCH_LIMITS.minutes}
        label={commuterWords.limit}
        hint={commuterWords.limitHint(toleratedMinutes(value.maxMinutes))}
        error={errors.maxMinutes}
        value={value.maxMinutes}
        onChange={(maxMinutes) => change({ maxMinutes })}
        format={searchWords.minutes}
      />
    </Column>
  );
}
