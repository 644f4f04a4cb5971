import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { HomeDetail } from '#domain/listings/api';
import { homeTitle } from '#domain/listings/home';
import { tidyPostcode } from '#domain/listings/listing';
import { formatDay } from '#domain/time';
import { countOf } from '#domain/words';
import { useStack } from '@/app/navigation/actions';
import { PrivatePhoto } from '@/components/photos/PrivatePhoto';
import { FormText } from '@/components/ui/FormFields';
import { ListRow } from '@/components/ui/ListRow';
import { PrivacyNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { type StepAnswers, StepSummary } from '@/components/ui/StepSummary';
import { corners } from '@/constants/corners';
import { homeWords } from '@/constants/homeWords';
import { listingEditorWords as words, stockWords } from '@/constants/listingWords';
import type { ListingEditor, ListingStep } from '@/hooks/listings/useListingEditor';
import { MOVES_FROM, StatusMoves } from '../StatusMoves';

export function CheckStep({ editor, saved }: { editor: ListingEditor; saved?: HomeDetail }): ReactElement {
  const { form, values, goTo, isPrivate } = editor;
  const { photos, features, councilTaxBand, energyRating } = values;
  const sections: StepAnswers<Exclude<ListingStep, 'review'>>[] = [
    ['where', 'map-pin', [`${values.address}, ${tidyPostcode(values.postcode) ?? values.postcode}`]],
    [
      'home',
      'home',
      [
        [homeTitle(values), countOf(values.bathrooms, 'bath'), homeWords.furnishing(values.furnished)].join(
          ' · ',
        ),
        councilTaxBand && `${words.councilTax} ${councilTaxBand}`,
        energyRating && `${words.energy} ${energyRating}`,
      ],
    ],
    [
      'terms',
      'tag',
      [
        words.termsLine(values.rentPcm, values.deposit),
        `${words.availableFrom} ${formatDay(values.availableFrom)}`,
      ],
    ],
    ['photos', 'image', [countOf(photos.length, 'photo'), features.join(', ')]],
  ];
  return (
    <>
      {photos.length > 0 && <PrivatePhoto url={photos[0].thumbUrl} style={styles.cover} />}
      <StepSummary sections={sections} titles={words.sections} onOpen={goTo} />
      {isPrivate && !saved && (
        <Panel>
          <FormText control={form.control} name="reason" label={words.reason} multiline />
        </Panel>
      )}
      {isPrivate && <PrivacyNotice message={words.onlyThisTribe} />}
      {saved && <Upkeep editor={editor} saved={saved} />}
    </>
  );
}

function Upkeep({ editor, saved }: { editor: ListingEditor; saved: HomeDetail }): ReactElement {
  const stack = useStack();
  // The footer publishes, with any edits. A private home is never public, so it can't be unpublished.
  const moves = MOVES_FROM[saved.status].filter((status) => status !== (editor.isPrivate ? 'draft' : 'live'));
  return (
    <Panel variant="rows">
      <ListRow
        icon="calendar"
        title={stockWords.slots}
        onPress={() => stack.navigate('SlotEditor', { propertyId: saved.id })}
      />
      <StatusMoves home={saved} to={moves} onMoved={() => editor.form.formState.isDirty || stack.goBack()} />
    </Panel>
  );
}

const styles = StyleSheet.create({ cover: { height: 160, borderRadius: corners.card } });
