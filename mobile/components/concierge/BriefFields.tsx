import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { READINESS, type Brief, type Readiness } from '#domain/concierge/request';
import { ukDay } from '#domain/time';
import { FormDay, FormText } from '@/components/ui/FormFields';
import { Panel } from '@/components/ui/Panel';
import { TickBox } from '@/components/ui/Toggles';
import { briefWords, readinessWords } from '@/constants/conciergeWords';

const TICKS = READINESS.map((value) => ({ value, ...readinessWords[value] }));

/** The fields of any form that has a `brief`. */
export function BriefFields<Values extends { brief: Brief }>(props: {
  control: Control<Values>;
}): ReactElement {
  const control = props.control as unknown as Control<{ brief: Brief }>;
  const { field: ready } = useController({ control, name: 'brief.ready' });
  const tick = (item: Readiness, on: boolean): void =>
    ready.onChange(READINESS.filter((one) => (one === item ? on : ready.value.includes(one))));
  return (
    <>
      <Panel>
        <FormDay control={control} name="brief.moveFrom" label={briefWords.moveFrom} min={ukDay()} />
        <FormDay control={control} name="brief.moveBy" label={briefWords.moveBy} min={ukDay()} />
        <FormText
          control={control}
          name="brief.household"
          label={briefWords.household}
          placeholder={briefWords.householdPlaceholder}
        />
        <FormText
          control={control}
          name="brief.pets"
          label={briefWords.pets}
          placeholder={briefWords.petsPlaceholder}
        />
        <FormText
          control={control}
          name="brief.mustHaves"
          label={briefWords.mustHaves}
          placeholder={briefWords.mustHavesPlaceholder}
          multiline
        />
      </Panel>
      <Panel title={briefWords.ready} subtitle={briefWords.readyDetail}>
        {TICKS.map(({ value, label, hint }) => (
          <TickBox
            key={value}
            label={label}
            hint={hint}
            value={ready.value.includes(value)}
            onChange={(on) => tick(value, on)}
          />
        ))}
      </Panel>
    </>
  );
}
