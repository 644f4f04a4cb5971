import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { formatPounds } from '#domain/money';
import { SEARCH_LIMITS, type Search } from '#domain/searches/search';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldFrame';
import { FormCounter, FormMoney } from '@/components/ui/FormFields';
import { PrivacyNotice } from '@/components/ui/Notice';
import { Panel, Section } from '@/components/ui/Panel';
import { Column } from '@/components/ui/Stack';
import { briefWords, shareWords } from '@/constants/conciergeWords';
import { NEW_SEARCH, type HireValues } from '@/hooks/concierge/useHireForm';
import { RadioCard } from './RadioCard';

export const searchName = ({ city, bedroomsMin, rentMax }: Search): string =>
  briefWords.searchName(city, bedroomsMin, formatPounds(rentMax));

export const sharingHint = ({ access }: Search): string =>
  access === 'owner' ? briefWords.yours : briefWords.theirs;

interface Props {
  control: Control<HireValues>;
  searches: Search[];
  city: string;
}

/** Picks the search that the concierge will work from, or describes a new one. */
export function SearchChoice({ control, searches, city }: Props): ReactElement {
  const { field, fieldState } = useController({ control, name: 'searchId' });
  const options = [
    ...searches.map((search) => ({ id: search.id, name: searchName(search), hint: sharingHint(search) })),
    { id: NEW_SEARCH, name: briefWords.newSearch(city), hint: briefWords.newSearchDetail },
  ];
  return (
    <Section title={briefWords.search}>
      <Column gap="sm" role="radiogroup" aria-label={briefWords.search}>
        {options.map(({ id, name, hint }) => (
          <RadioCard
            key={id}
            label={`${name}. ${hint}`}
            selected={field.value === id}
            onPress={() => field.onChange(id)}
          >
            <Column gap="none">
              <AppText variant="strong">{name}</AppText>
              <AppText variant="small" tone="quiet">
                {hint}
              </AppText>
            </Column>
          </RadioCard>
        ))}
      </Column>
      <FieldError message={fieldState.error?.message} />
      {field.value === NEW_SEARCH && (
        <Panel>
          <FormMoney control={control} name="rentMax" label={briefWords.rentMax} />
          <FormCounter
            control={control}
            name="bedroomsMin"
            label={briefWords.bedrooms}
            min={0}
            max={SEARCH_LIMITS.bedrooms}
          />
        </Panel>
      )}
      <PrivacyNotice message={shareWords.explained} />
    </Section>
  );
}
