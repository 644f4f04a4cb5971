import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormText } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { EmptyState } from '@/components/ui/States';
import { cityWords } from '@/constants/conciergeWords';
import { useCityRequestForm } from '@/hooks/concierge/useCityRequestForm';
import type { NamedCity } from '@/services/concierge';
import { CityField } from './CityField';

interface Props {
  place: Partial<NamedCity>;
  /** The city is already known, so only the note is asked for. */
  fixed?: boolean;
  onDone?: () => void;
}

export const CityThanks = ({ city, onDone }: { city: string; onDone?: () => void }): ReactElement => (
  <EmptyState
    icon="check"
    tone="good"
    title={cityWords.thanks(city)}
    message={cityWords.thanksDetail}
    action={onDone && { label: cityWords.done, onPress: onDone }}
  />
);

export function CityRequestPanel({ place, fixed, onDone }: Props): ReactElement {
  const { form, submit, busy, savedCity } = useCityRequestForm(place);
  const [city, placeId] = form.watch(['city', 'placeId']);
  const { errors, isSubmitted } = form.formState;
  if (savedCity) return <CityThanks city={savedCity} onDone={onDone} />;
  const choose = (chosen: NamedCity): void => {
    form.setValue('placeId', chosen.placeId);
    form.setValue('city', chosen.city, { shouldValidate: isSubmitted });
  };
  return (
    <Panel>
      {!fixed && <CityField value={{ city, placeId }} onChange={choose} error={errors.city?.message} />}
      <FormText
        control={form.control}
        name="note"
        label={cityWords.note}
        placeholder={cityWords.notePlaceholder}
        multiline
      />
      <Notice tone="error" message={errors.root?.message ?? (fixed ? errors.city?.message : undefined)} />
      <ActionButton label={cityWords.send} icon="map-pin" busy={busy} onPress={submit} />
    </Panel>
  );
}
