import type { ReactElement } from 'react';
import { HOME_TYPES } from '#domain/listings/home';
import { COUNCIL_TAX_BANDS, ENERGY_RATINGS, LISTING_LIMITS } from '#domain/listings/listing';
import type { Choice } from '@/components/ui/Chips';
import { FormChoice, FormCounter, FormSwitch } from '@/components/ui/FormFields';
import { Panel } from '@/components/ui/Panel';
import { listingEditorWords as words } from '@/constants/listingWords';
import { typeWords } from '@/constants/searchWords';
import type { ListingEditor } from '@/hooks/listings/useListingEditor';

const TYPES = HOME_TYPES.map((value) => ({ value, label: typeWords[value] }));

const letters = (values: readonly string[]): Choice<string | null>[] => [
  { value: null, label: words.notGiven },
  ...values.map((value) => ({ value, label: value })),
];

export function KindStep({ editor: { form, values } }: { editor: ListingEditor }): ReactElement {
  const { control } = form;
  const isRoom = values.type === 'room';
  const rooms = { control, min: 0, max: LISTING_LIMITS.rooms };
  return (
    <>
      <Panel>
        <FormChoice
          control={control}
          name="type"
          label={words.type}
          options={TYPES}
          hint={isRoom ? words.roomHint : undefined}
        />
        {!isRoom && (
          <FormCounter
            {...rooms}
            name="bedrooms"
            label={words.bedrooms}
            format={(count) => (count ? `${count}` : words.studio)}
          />
        )}
        <FormCounter {...rooms} name="bathrooms" label={words.bathrooms} />
        <FormSwitch control={control} name="furnished" label={words.furnished} />
      </Panel>
      <Panel>
        <FormChoice
          control={control}
          name="councilTaxBand"
          label={words.councilTax}
          options={letters(COUNCIL_TAX_BANDS)}
        />
        <FormChoice
          control={control}
          name="energyRating"
          label={words.energy}
          options={letters(ENERGY_RATINGS)}
        />
      </Panel>
    </>
  );
}
