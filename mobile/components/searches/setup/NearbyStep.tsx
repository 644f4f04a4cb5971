import type { ReactElement } from 'react';
import { DEFAULT_FACILITY_DISTANCE_M, FACILITY_CATEGORIES, formatDistance } from '#domain/places/facilities';
import { SEARCH_LIMITS, type SearchInput } from '#domain/searches/search';
import { AppText } from '@/components/ui/AppText';
import { MultiChips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Segments } from '@/components/ui/Segments';
import { SliderField } from '@/components/ui/SliderField';
import { Row } from '@/components/ui/Stack';
import { facilityWords, importanceWords, setupWords } from '@/constants/searchWords';
import type { SearchSetup } from '@/hooks/useSearchSetup';

type Pref = SearchInput['facilityPrefs'][number];

const KINDS = FACILITY_CATEGORIES.map((value) => ({ value, ...facilityWords[value] }));
const IMPORTANCE = importanceWords.map((label, index) => ({ value: index + 1, label }));

/** The slider's stops: fine for a short walk, coarse for a drive. */
const STOPS_M = [
  100,
  200,
  300,
  400,
  500,
  600,
  800,
  1000,
  1200,
  1500,
  2000,
  2500,
  3000,
  4000,
  5000,
  7500,
  SEARCH_LIMITS.distanceM.max,
];

export const distanceOf = ({ category, maxDistanceM }: Pref): number =>
  maxDistanceM ?? DEFAULT_FACILITY_DISTANCE_M[category];

const fartherAndLesser = (pref: Pref): Pref => ({
  ...pref,
  importance: 1,
  maxDistanceM: Math.min(2 * distanceOf(pref), SEARCH_LIMITS.distanceM.max),
});

interface PrefCardProps {
  pref: Pref;
  note: string | undefined;
  onChange: (pref: Pref) => void;
  onRemove: () => void;
  /** Wants the same kind again at another distance. */
  onRepeat?: () => void;
}

function PrefCard({ pref, note, onChange, onRemove, onRepeat }: PrefCardProps): ReactElement {
  const { label, icon } = facilityWords[pref.category];
  const metres = distanceOf(pref);
  return (
    <Panel>
      <Row>
        <IconDisc icon={icon} />
        <AppText variant="heading" level={3} grow>
          {label}
        </AppText>
        {onRepeat && <IconButton icon="plus" label={setupWords.repeat(label)} onPress={onRepeat} />}
        <IconButton icon="trash-2" label={setupWords.remove(label)} onPress={onRemove} />
      </Row>
      <Segments
        label={setupWords.importanceOf(label)}
        options={IMPORTANCE}
        value={pref.importance}
        onChange={(importance) => onChange({ ...pref, importance })}
      />
      <SliderField
        label={setupWords.distanceOf(label)}
        min={0}
        max={STOPS_M.length - 1}
        value={STOPS_M.findIndex((stop) => stop >= metres)}
        format={() => formatDistance(metres)}
        onChange={(stop) => onChange({ ...pref, maxDistanceM: STOPS_M[stop] })}
      />
      <Notice tone="warning" message={note} />
    </Panel>
  );
}

export function NearbyStep({ setup: { form, values, preview } }: { setup: SearchSetup }): ReactElement {
  const prefs = values.facilityPrefs;
  const chosen = [...new Set(prefs.map(({ category }) => category))];
  const full = prefs.length >= SEARCH_LIMITS.facilityPrefs;
  const replaceWith = (changed: Pref[]): void =>
    form.setValue('facilityPrefs', changed, { shouldDirty: true });

  return (
    <>
      <MultiChips
        label={setupWords.sections.nearby}
        hideLabel
        hint={full ? setupWords.facilitiesFull : undefined}
        options={KINDS}
        value={chosen}
        onChange={(kinds) => {
          const added = kinds
            .filter((kind) => !full && !chosen.includes(kind))
            .map((category) => ({ category, importance: 2 }));
          replaceWith([...prefs.filter(({ category }) => kinds.includes(category)), ...added]);
        }}
      />
      {prefs.map((pref, index) => (
        <PrefCard
          key={index}
          pref={pref}
          note={preview && setupWords.coverage[preview.coverage[pref.category]](pref.category)}
          onChange={(changed) => replaceWith(prefs.map((other, at) => (at === index ? changed : other)))}
          onRepeat={
            full
              ? undefined
              : () =>
                  replaceWith([
                    ...prefs.slice(0, index + 1),
                    fartherAndLesser(pref),
                    ...prefs.slice(index + 1),
                  ])
          }
          onRemove={() => replaceWith(prefs.filter((_, at) => at !== index))}
        />
      ))}
    </>
  );
}
