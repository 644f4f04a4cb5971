import { type ReactElement, useState } from 'react';
import { HOME_TYPES } from '#domain/listings/home';
import { COMMON_FEATURES, featureLabel } from '#domain/matching/features';
import type { ResultFiltersInput } from '#domain/matching/filters';
import type { Search } from '#domain/searches/search';
import { grouped } from '#domain/words';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceChips, MultiChips } from '@/components/ui/Chips';
import { MoneyField } from '@/components/ui/MoneyField';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Divider, Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { SwitchRow } from '@/components/ui/Toggles';
import { homeWords } from '@/constants/homeWords';
import { filterWords } from '@/constants/resultWords';
import { typeWords } from '@/constants/searchWords';
import { useFilterDraft } from '@/hooks/useFilterDraft';
import { AreaFilter } from './AreaFilter';
import { featuresIn, withFeatures } from './filterChips';

const ANY = { value: undefined, label: filterWords.any };
const MOST_BEDROOMS = 4;
const BEDROOMS = [
  ANY,
  { value: 0, label: filterWords.studio },
  ...[1, 2, 3].map((value) => ({ value, label: `${value}` })),
  { value: MOST_BEDROOMS, label: `${MOST_BEDROOMS}+` },
];
const BATHROOMS = [ANY, ...[2, 3].map((value) => ({ value, label: `${value}+` }))];
const TYPES = [ANY, ...HOME_TYPES.map((value) => ({ value, label: typeWords[value] }))];
const FURNISHING = [ANY, ...[true, false].map((value) => ({ value, label: homeWords.furnishing(value) }))];
const FEATURES = COMMON_FEATURES.map((value) => ({ value: value as string, label: featureLabel(value) }));
const FEATURES_AT_FIRST = 9;

interface Props {
  search: Search;
  filters: ResultFiltersInput;
  /** False while a variation is on, since the count would be of the saved search. */
  counted: boolean;
  onApply: (filters: ResultFiltersInput) => void;
  onClose: () => void;
}

export function FilterSheet({ search, filters, counted, onApply, onClose }: Props): ReactElement {
  const { draft, setDraft, change, errors, valid, total } = useFilterDraft(search.id, filters, counted);
  const [allFeatures, setAllFeatures] = useState(!!filters.features);

  return (
    <Sheet
      title={filterWords.title}
      subtitle={filterWords.subtitle}
      onClose={onClose}
      footer={
        <Row>
          <ActionButton variant="secondary" label={filterWords.reset} onPress={() => setDraft({})} />
          <ActionButton
            grow
            label={filterWords.apply(total)}
            disabled={!valid}
            onPress={() => onApply(draft)}
          />
        </Row>
      }
    >
      {search.commuters.length > 0 && (
        <>
          <SwitchRow
            label={filterWords.withinLimits}
            hint={filterWords.withinLimitsHint}
            value={!!draft.withinLimits}
            onChange={(on) => change({ withinLimits: on || undefined })}
          />
          <Divider />
        </>
      )}
      <Row gap="md" align="flex-start">
        {(['rentMin', 'rentMax'] as const).map((end) => (
          <Column key={end} grow>
            <MoneyField
              label={filterWords[end]}
              placeholder={grouped(search[end])}
              value={draft[end]}
              error={errors[end]}
              onChange={(pounds) => change({ [end]: pounds ?? undefined })}
            />
          </Column>
        ))}
      </Row>
      <ChoiceChips
        label={filterWords.bedrooms}
        options={BEDROOMS}
        value={draft.bedroomsMin}
        onChange={(count) =>
          change({ bedroomsMin: count, bedroomsMax: count === MOST_BEDROOMS ? undefined : count })
        }
      />
      <ChoiceChips
        label={filterWords.bathrooms}
        options={BATHROOMS}
        value={draft.bathroomsMin}
        onChange={(bathroomsMin) => change({ bathroomsMin })}
      />
      {search.propertyType === 'any' && (
        <ChoiceChips
          label={filterWords.type}
          options={TYPES}
          value={draft.type}
          onChange={(type) => change({ type })}
        />
      )}
      <ChoiceChips<ResultFiltersInput['furnished']>
        label={filterWords.furnishing}
        options={FURNISHING}
        value={draft.furnished}
        onChange={(furnished) => change({ furnished })}
      />
      <Column gap="none">
        <MultiChips
          label={filterWords.features}
          options={allFeatures ? FEATURES : FEATURES.slice(0, FEATURES_AT_FIRST)}
          value={featuresIn(draft)}
          onChange={(keys) => setDraft(withFeatures(draft, keys))}
        />
        {!allFeatures && (
          <TextLink
            icon="chevron-down"
            label={filterWords.allFeatures}
            onPress={() => setAllFeatures(true)}
          />
        )}
      </Column>
      <AreaFilter searchId={search.id} value={draft.area} onChange={(area) => change({ area })} />
    </Sheet>
  );
}
