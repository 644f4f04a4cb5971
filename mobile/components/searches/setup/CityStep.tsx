import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SmallMap } from '@/components/map/SmallMap';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Chip } from '@/components/ui/Chips';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Stack';
import { setupWords } from '@/constants/searchWords';
import type { SearchSetup } from '@/hooks/useSearchSetup';
import { WidenField } from '../WantedFields';

export function CityStep({ setup: { form, values, preview } }: { setup: SearchSetup }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'city' });
  const setCity = (name: string, placeId?: string): void => {
    form.setValue('placeId', placeId);
    form.clearErrors('city');
    field.onChange(name);
  };
  const box = preview?.bbox;

  return (
    <>
      <Panel>
        <PlacePicker
          kind="city"
          label={setupWords.city}
          text={field.value}
          error={fieldState.error?.message}
          onChangeText={(text) => setCity(text)}
          onPick={({ name, id }) => setCity(name, id)}
        />
        {!values.city && (
          <Row wrap>
            {setupWords.popular.map((name) => (
              <Chip key={name} label={name} onPress={() => setCity(name)} />
            ))}
          </Row>
        )}
      </Panel>
      {box && (
        <Panel>
          <SmallMap
            label={setupWords.cityMap}
            height={180}
            frame={box}
            pins={[]}
            shade={[
              { lon: box[0], lat: box[1] },
              { lon: box[2], lat: box[1] },
              { lon: box[2], lat: box[3] },
              { lon: box[0], lat: box[3] },
            ]}
          />
          <WidenField control={form.control} />
        </Panel>
      )}
    </>
  );
}
