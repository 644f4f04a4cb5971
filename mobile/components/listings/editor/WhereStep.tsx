import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { tidyPostcode } from '#domain/listings/listing';
import { formatDistance } from '#domain/places/facilities';
import { distanceKm, type Point } from '#domain/places/geo';
import { WHOLE_COUNTRY } from '@/components/map/framing';
import { PinPicker } from '@/components/map/PinPicker';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldFrame';
import { FormText } from '@/components/ui/FormFields';
import { Notice, PrivacyNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { listingEditorWords as words } from '@/constants/listingWords';
import type { ListingEditor } from '@/hooks/listings/useListingEditor';

/** Beyond these a pin is probably a slip, by how well the postcode is known. */
const FAR_KM = { postcode: 1, district: 8, town: Infinity };
const TOWN_RADIUS_KM = 12;

export function WhereStep({ editor }: { editor: ListingEditor }): ReactElement {
  const { form, values, located, isPrivate } = editor;
  const { lat, lon, postcode } = values;
  const pin = lat != null && lon != null ? { lat, lon } : null;
  const [opening] = useState(pin && { pin, postcode });
  const centre = opening?.postcode === postcode ? opening.pin : located?.near;
  const precision = located?.near?.precision ?? 'town';
  const radiusKm = precision === 'town' && centre !== opening?.pin ? TOWN_RADIUS_KM : undefined;
  const apartKm = pin && located?.near ? distanceKm(pin, located.near) : 0;
  const pinError = form.formState.errors.lat?.message;

  const district = tidyPostcode(postcode)?.split(' ')[0];
  const pinned = useRef({ pin, district });

  function writePin(point: Point | null): void {
    form.setValue('lat', point?.lat ?? null, { shouldDirty: true, shouldValidate: true });
    form.setValue('lon', point?.lon ?? null, { shouldDirty: true });
  }

  function setPin(point: Point | null): void {
    pinned.current = { pin: point, district };
    writePin(point);
  }

  // A pin belongs to the district that it was set for. Kept for another, it would be out of sight and wrong.
  const followDistrict = useEffectEvent(() => {
    const wanted = district === pinned.current.district ? pinned.current.pin : null;
    if (district && Boolean(wanted) !== Boolean(pin)) writePin(wanted);
  });
  useEffect(() => followDistrict(), [district]);

  return (
    <>
      <Panel>
        <FormText control={form.control} name="address" label={words.address} autoCapitalize="words" />
        <FormText
          control={form.control}
          name="postcode"
          label={words.postcode}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Panel>
      {!!tidyPostcode(postcode) && (
        <Panel title={words.pin}>
          <FieldError message={pinError} />
          {located && !pin && !pinError && (
            <AppText variant="small" tone="quiet">
              {located.exact ? words.pinAtPostcode : words.pinWanted}
            </AppText>
          )}
          {apartKm > FAR_KM[precision] && (
            <Notice
              tone="warning"
              message={words.pinFar(formatDistance(Math.round(apartKm * 1000)))}
              action={
                located?.exact
                  ? { label: words.usePostcode, onPress: () => setPin(located.exact) }
                  : undefined
              }
            />
          )}
          <PinPicker
            value={pin ?? located?.exact}
            onChange={setPin}
            {...(centre ? { centre, radiusKm } : WHOLE_COUNTRY)}
          />
        </Panel>
      )}
      <PrivacyNotice message={isPrivate ? words.onlyThisTribe : words.pinIsPublic} />
    </>
  );
}
