import type { ReactElement } from 'react';
import { ukDay } from '#domain/time';
import { FormDay } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { TextLink } from '@/components/ui/TextLink';
import { setupWords } from '@/constants/searchWords';
import type { SearchSetup } from '@/hooks/useSearchSetup';
import { WantedFields } from '../WantedFields';

export function HomeStep({ setup: { form, values } }: { setup: SearchSetup }): ReactElement {
  return (
    <>
      <Panel>
        <WantedFields control={form.control} />
        {values.propertyType === 'room' && values.bedroomsMin > 1 && (
          <Notice tone="warning" message={setupWords.roomsHaveOne} />
        )}
      </Panel>
      <Panel>
        <FormDay
          control={form.control}
          name="moveIn"
          label={setupWords.moveIn}
          hint={setupWords.moveInHint}
          min={ukDay()}
        />
        {!!values.moveIn && (
          <TextLink
            icon="x"
            label={setupWords.clearMoveIn}
            onPress={() => form.setValue('moveIn', null, { shouldDirty: true })}
          />
        )}
      </Panel>
    </>
  );
}
