import { useState } from 'react';
import { leaseApi } from '#domain/lease/api';
import { checkLease } from '#domain/lease/checkLease';
import type { Finding } from '#domain/lease/finding';
import {
  leaseDraftSchema,
  type LeaseDocument,
  type LeaseDraft,
  type LeaseReview,
} from '#domain/lease/review';
import { leaseTermsSchema, type LeaseTerms } from '#domain/lease/terms';
import { homeLabel, type Home } from '#domain/listings/home';
import type { Offer } from '#domain/offers/offer';
import { askToConfirm } from '@/components/ui/confirm';
import { announce } from '@/components/ui/toasts';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { leaseEditorWords } from '@/constants/leaseWords';
import { messageOf } from '@/services/api';
import { attachLease, useLeaseWrite } from '@/services/lease';
import { fieldErrors, type FieldErrors } from '@/utils/fieldErrors';

/** A review as it is being typed, when its terms may be missing or invalid. */
export interface ReviewValues extends Pick<
  LeaseReview,
  'propertyId' | 'homeLabel' | 'nation' | 'document' | 'summary' | 'notes'
> {
  terms: Partial<LeaseTerms>;
}

export interface LeaseEditor {
  values: ReviewValues;
  change: (changes: Partial<ReviewValues>) => void;
  /** Null until there is a rent to check against. */
  findings: Finding[] | null;
  errors: FieldErrors;
  failure: string | undefined;
  unsaved: boolean;
  attaching: boolean;
  attach: () => Promise<void>;
  saving: boolean;
  publishing: boolean;
  saveDraft: () => void;
  publish: () => Promise<void>;
}

/** A blank review, with the figures that were agreed or else advertised. */
export function reviewFor(home: Home, accepted?: Offer): ReviewValues {
  const terms = {
    rentPcmPence: (accepted?.terms.rentPcm ?? home.rentPcm) * 100,
    advertisedRentPcmPence: (accepted?.askingRentPcm ?? home.rentPcm) * 100,
    startDate: accepted?.terms.startDate,
    tenancyKind: 'ordinary' as const,
  };
  return {
    propertyId: home.id,
    homeLabel: homeLabel(home),
    nation: home.nation,
    document: null,
    summary: '',
    notes: [],
    terms,
  };
}

/** Checks the terms that are valid so far, so that one half-typed field does not blank every finding. */
function findingsSoFar({ terms, nation }: ReviewValues): Finding[] | null {
  const faulty = leaseTermsSchema.safeParse(terms).error?.issues.map(({ path }) => path[0]) ?? [];
  const sound = leaseTermsSchema.safeParse(
    Object.fromEntries(Object.entries(terms).filter(([name]) => !faulty.includes(name))),
  );
  return sound.success ? checkLease({ ...sound.data, nation }) : null;
}

interface Outcomes {
  /** Gets the dotted path of the first field at fault. */
  onInvalid: (path: string) => void;
  onPublished: () => void;
}

export function useLeaseDraft(
  requestId: string,
  initial: ReviewValues,
  { onInvalid, onPublished }: Outcomes,
): LeaseEditor {
  const [values, setValues] = useState(initial);
  const [saved, setSaved] = useState(values);
  const [tried, setTried] = useState(false);
  const [attaching, setAttaching] = useState(false);
  const [failure, setFailure] = useState<string>();
  const release = useLeaveGuard(values !== saved);
  const save = useLeaseWrite(leaseApi.saveDraft);
  const publish = useLeaseWrite(leaseApi.publish);
  const params = { id: requestId };
  const onError = (error: unknown): void => setFailure(messageOf(error));

  const notes = values.notes.filter(({ text }) => text.trim() !== '');
  const draft = { ...values, documentId: values.document?.id };
  const allErrors = fieldErrors(leaseDraftSchema.safeParse({ ...draft, notes }).error);
  // A fee that has just been added has no amount yet, which is only a fault once they try to save.
  const errors = Object.fromEntries(
    Object.entries(allErrors).filter(([path]) => tried || !path.startsWith('terms.fees')),
  );

  function checked(): LeaseDraft | undefined {
    const [fault] = Object.entries(allErrors);
    setTried(true);
    setFailure(fault?.[1]);
    if (fault) onInvalid(fault[0]);
    return leaseDraftSchema.safeParse({ ...draft, notes }).data;
  }

  function change(changes: Partial<ReviewValues>): void {
    setValues((before) => ({ ...before, ...changes }));
    setFailure(undefined);
  }

  return {
    ...{ values, change, errors, failure, attaching },
    findings: findingsSoFar(values),
    unsaved: values !== saved,
    saving: save.isPending,
    publishing: publish.isPending,
    async attach() {
      const keep = (document: LeaseDocument | null): unknown => document && change({ document });
      await attachLease(requestId, () => setAttaching(true)).then(keep, onError);
      setAttaching(false);
    },
    saveDraft() {
      const body = checked();
      const onSuccess = (): void => {
        setSaved(values);
        announce(leaseEditorWords.saved);
      };
      if (body) save.mutate({ params, body }, { onSuccess, onError });
    },
    async publish() {
      const body = checked();
      const onSuccess = (): void => {
        announce(leaseEditorWords.published);
        release();
        onPublished();
      };
      if (body && (await askToConfirm(leaseEditorWords.publishPrompt(!!values.document))))
        publish.mutate({ params, body }, { onSuccess, onError });
    },
  };
}
