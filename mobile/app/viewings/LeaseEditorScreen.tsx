import { useState, type ReactElement } from 'react';
import { LEASE_RULES, tallyFindings } from '#domain/lease/finding';
import type { LeaseReview } from '#domain/lease/review';
import type { Home } from '#domain/listings/home';
import { useStack } from '@/app/navigation/actions';
import type { ScreenProps } from '@/app/navigation/routes';
import { LeaseStep, NotesStep, RulesStep } from '@/components/lease/EditorSteps';
import { ClientHomeSheet } from '@/components/offers/ClientHomeSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { StepHeading } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { EmptyState, Loaded } from '@/components/ui/States';
import { BASIC_TERMS, leaseEditorWords as words, TERMS_BY_RULE } from '@/constants/leaseWords';
import { reviewFor, useLeaseDraft, type ReviewValues } from '@/hooks/useLeaseDraft';
import { useLeaseReviews } from '@/services/lease';
import { useOffers } from '@/services/offers';

const MONEY_RULES = LEASE_RULES.slice(0, LEASE_RULES.indexOf('fixed_term'));
const CLAUSE_RULES = LEASE_RULES.slice(MONEY_RULES.length);
const STEP_TERMS = [
  BASIC_TERMS,
  ...[MONEY_RULES, CLAUSE_RULES].map((rules) => rules.flatMap((rule) => TERMS_BY_RULE[rule])),
];
const LAST_STEP = STEP_TERMS.length;

function stepHolding(path: string): number {
  const step = STEP_TERMS.findIndex((fields) => fields.some(({ name }) => path.split('.')[1] === name));
  return step < 0 ? LAST_STEP : step;
}

interface EditorProps {
  requestId: string;
  initial: ReviewValues;
  onChooseHome: () => void;
}

function Editor({ requestId, initial, onChooseHome }: EditorProps): ReactElement {
  const stack = useStack();
  const [step, setStep] = useState(0);
  const editor = useLeaseDraft(requestId, initial, {
    onInvalid: (path) => setStep(stepHolding(path)),
    onPublished: () => stack.popTo('LeaseReview', { requestId }),
  });
  const footer = (
    <>
      <Notice tone="error" message={editor.failure} />
      {step > 0 && editor.findings && (
        <AppText variant="label" centred aria-live="polite">
          {tallyFindings(editor.findings)}
        </AppText>
      )}
      <Row>
        <ActionButton
          grow
          variant="secondary"
          label={words.saveDraft}
          busy={editor.saving}
          onPress={editor.saveDraft}
        />
        {step < LAST_STEP ? (
          <ActionButton grow label={words.next} onPress={() => setStep(step + 1)} />
        ) : (
          <ActionButton
            grow
            label={words.publish}
            busy={editor.publishing}
            disabled={editor.attaching}
            onPress={editor.publish}
          />
        )}
      </Row>
    </>
  );
  return (
    // The key starts each step at the top.
    <Screen
      key={step}
      title={words.title}
      subtitle={editor.values.homeLabel}
      onBack={step > 0 ? () => setStep(step - 1) : undefined}
      footer={footer}
    >
      <StepHeading
        step={step + 1}
        of={LAST_STEP + 1}
        title={words.steps[step]}
        subtitle={words.stepAdvice[step]}
      />
      {step === 0 && <LeaseStep editor={editor} onChooseHome={onChooseHome} />}
      {step === 1 && <RulesStep editor={editor} rules={MONEY_RULES} />}
      {step === 2 && <RulesStep editor={editor} rules={CLAUSE_RULES} />}
      {step === LAST_STEP && <NotesStep editor={editor} />}
    </Screen>
  );
}

/** A draft carries on as it was. A new version keeps the last one's terms and notes, but needs its own PDF and summary. */
const continuing = (review: LeaseReview): ReviewValues =>
  review.version === null ? review : { ...review, document: null, summary: '' };

export function LeaseEditorScreen({ route }: ScreenProps<'LeaseEditor'>): ReactElement {
  const { requestId } = route.params;
  const reviews = useLeaseReviews(requestId);
  const offers = useOffers(requestId);
  const [choosing, setChoosing] = useState(false);
  const [start, setStart] = useState<ReviewValues>();
  const accepted = offers.items.filter(({ status }) => status === 'accepted');
  const earlier = reviews.data?.items ?? [];

  function valuesFor(home: Home): ReviewValues {
    const last = earlier.find(({ propertyId }) => propertyId === home.id);
    return last
      ? continuing(last)
      : reviewFor(
          home,
          accepted.find(({ propertyId }) => propertyId === home.id),
        );
  }

  // Fixed once, from fresh answers, so that a later refresh never replaces what is being typed.
  const ready = reviews.isSuccess && !reviews.isFetching && !offers.isFetching;
  if (!start && ready && earlier[0]) setStart(continuing(earlier[0]));
  else if (!start && ready && accepted[0]) setStart(valuesFor(accepted[0].property));

  const chooseHome = { label: words.chooseHome, onPress: () => setChoosing(true) };
  return (
    <>
      {start ? (
        <Editor
          key={start.propertyId}
          requestId={requestId}
          initial={start}
          onChooseHome={chooseHome.onPress}
        />
      ) : (
        <Screen title={words.title}>
          <Loaded query={{ ...reviews, data: ready ? reviews.data : undefined }}>
            {() => <EmptyState icon="home" title={words.whichHome} action={chooseHome} />}
          </Loaded>
        </Screen>
      )}
      {choosing && (
        <ClientHomeSheet
          requestId={requestId}
          suits={({ property, yours }) => yours || property.status === 'live'}
          onPick={({ property }) => {
            setStart(valuesFor(property));
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
