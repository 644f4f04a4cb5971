import { type ReactElement, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { listingsApi, type HomeDetail } from '#domain/listings/api';
import type { ScreenProps } from '@/app/navigation/routes';
import { CheckStep } from '@/components/listings/editor/CheckStep';
import { KindStep } from '@/components/listings/editor/KindStep';
import { PhotosStep } from '@/components/listings/editor/PhotosStep';
import { TermsStep } from '@/components/listings/editor/TermsStep';
import { WhereStep } from '@/components/listings/editor/WhereStep';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { StepHeading } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { EmptyState, Loaded } from '@/components/ui/States';
import { listingEditorWords as words, listingStatusWords, stockWords } from '@/constants/listingWords';
import { LISTING_STEPS, useListingEditor, type ListingEditor } from '@/hooks/listings/useListingEditor';
import { useRead } from '@/services/api';
import { useAccount } from '@/stores/session';

const STEP_BODIES = {
  where: WhereStep,
  home: KindStep,
  terms: TermsStep,
  photos: PhotosStep,
  review: CheckStep,
};

export function ListingEditorScreen({ route: { params } }: ScreenProps<'ListingEditor'>): ReactElement {
  const { propertyId, privateSearchId } = params ?? {};
  return propertyId ? (
    <SavedListing key={propertyId} id={propertyId} />
  ) : (
    <Steps privateSearchId={privateSearchId} />
  );
}

function SavedListing({ id }: { id: string }): ReactElement {
  const me = useAccount();
  const home = useRead(listingsApi.detail, { params: { id } }, { staleTime: 0 });
  // The form reads its values once, so it must not start from an old copy.
  const saved = home.isFetchedAfterMount ? home.data : undefined;
  if (saved?.agentId === me.id && !saved.takenDown) return <Steps saved={saved} />;
  return (
    <Screen title={words.editTitle}>
      <Loaded query={{ ...home, data: saved }}>
        {({ takenDown }) =>
          takenDown ? (
            <EmptyState icon="slash" title={stockWords.takenDown} message={stockWords.takenDownAdvice} />
          ) : (
            <EmptyState icon="lock" title={words.notYours} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Buttons({ editor, saved }: { editor: ListingEditor; saved?: HomeDetail }): ReactElement {
  const { form, step, goTo, next, save, reviewed, isPrivate } = editor;
  const busy = form.formState.isSubmitting;
  const index = LISTING_STEPS.indexOf(step);
  if (step !== 'review') {
    return (
      <Row>
        {index > 0 && !reviewed && (
          <ActionButton
            variant="secondary"
            label={words.previous}
            onPress={() => goTo(LISTING_STEPS[index - 1])}
          />
        )}
        <ActionButton grow label={reviewed ? words.toReview : words.next} onPress={next} />
      </Row>
    );
  }
  if (isPrivate || saved?.status === 'live')
    return <ActionButton label={saved ? words.save : words.propose} busy={busy} onPress={() => save()} />;
  return (
    <Row wrap>
      <ActionButton
        grow
        variant="secondary"
        label={saved ? words.save : words.saveDraft}
        disabled={busy}
        onPress={() => save()}
      />
      <ActionButton grow label={words.publish} busy={busy} onPress={() => save('live')} />
    </Row>
  );
}

function Steps({ saved, privateSearchId }: { saved?: HomeDetail; privateSearchId?: string }): ReactElement {
  const editor = useListingEditor(saved, privateSearchId);
  const { step, form } = editor;
  const Body = STEP_BODIES[step];
  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [step]);

  return (
    <Screen
      title={saved ? words.editTitle : privateSearchId ? words.foundTitle : words.newTitle}
      subtitle={saved && `${listingStatusWords[saved.status]} · ${saved.address}`}
      scrollRef={scroll}
      footer={
        <>
          <Notice tone="error" message={form.formState.errors.root?.message} />
          <Buttons editor={editor} saved={saved} />
        </>
      }
    >
      <StepHeading step={LISTING_STEPS.indexOf(step) + 1} of={LISTING_STEPS.length} {...words.steps[step]} />
      <Body editor={editor} saved={saved} />
    </Screen>
  );
}
