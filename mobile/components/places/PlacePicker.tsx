import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { placeWords } from '@/constants/placeWords';
import { type PlaceChoice, usePlacePicker } from '@/hooks/usePlacePicker';
import { PinDrop } from './PinDrop';
import { PlaceSuggestions } from './PlaceSuggestions';

interface Props extends PlaceChoice {
  label: string;
  error?: string;
  placeholder?: string;
}

/** A field for a city or a destination, with suggestions under it. A destination may also be a pin. */
export function PlacePicker({ label, error, placeholder, ...choice }: Props): ReactElement {
  const { kind, text, city } = choice;
  const { mode, picked, suggestions, pinProblem, ...act } = usePlacePicker(choice);
  const whereabouts = picked?.approximate
    ? `${picked.detail}. ${placeWords.approximateHint}`
    : picked?.detail;

  return (
    <Column gap="sm">
      <TextField
        label={label}
        icon={picked ? 'map-pin' : 'search'}
        value={text}
        error={error}
        hint={mode === 'pinning' ? undefined : whereabouts}
        placeholder={placeholder ?? placeWords.placeholder[kind]}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={act.type}
        onSubmitEditing={act.pickFirst}
        trailing={
          text !== '' && <IconButton icon="x" label={placeWords.clear(label)} onPress={() => act.type('')} />
        }
      />
      {mode === 'typing' && <PlaceSuggestions query={suggestions} shownError={error} onPick={act.pick} />}
      {mode === 'pinning' ? (
        <PinDrop pin={picked} city={city} problem={pinProblem} onDrop={act.dropPin} onDone={act.closeMap} />
      ) : (
        kind === 'destination' && (
          <TextLink
            icon="crosshair"
            label={picked ? placeWords.movePin : placeWords.dropPin}
            onPress={act.openMap}
          />
        )
      )}
    </Column>
  );
}
