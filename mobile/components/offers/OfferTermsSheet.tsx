import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { homeLabel, type Home } from '#domain/listings/home';
import { biddingRefusal } from '#domain/offers/negotiation';
import { newOfferSchema, type NewOffer, type OfferTerms } from '#domain/offers/offer';
import { ukDay } from '#domain/time';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormDay, FormMoney, FormText } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { offerWords } from '@/constants/offerWords';
import { showFailure } from '@/services/api';

const formSchema = newOfferSchema.pick({ terms: true, note: true });

interface Props {
  move: 'draft' | 'counter';
  home: Home;
  /** The terms to start from. The default is the home as advertised. */
  terms?: OfferTerms;
  onSend: (values: Pick<NewOffer, 'terms' | 'note'>) => Promise<unknown>;
  onClose: () => void;
}

export function OfferTermsSheet({ move, home, terms, onSend, onClose }: Props): ReactElement {
  const words = offerWords.forms[move];
  const advertised = {
    rentPcm: home.rentPcm,
    startDate: home.availableFrom > ukDay() ? home.availableFrom : ukDay(),
    requests: '',
  };
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { terms: terms ?? advertised, note: '' },
  });
  const { control, formState } = form;

  const send = form.handleSubmit(async (values) => {
    const refusal = biddingRefusal(home, values.terms.rentPcm);
    if (refusal) return form.setError('terms.rentPcm', { message: refusal });
    await onSend(values).then(onClose, (error: unknown) => showFailure(form, error));
  });

  return (
    <Sheet
      title={words.title}
      subtitle={homeLabel(home)}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Notice tone="error" message={formState.errors.root?.message} />
          <ActionButton label={words.send} busy={formState.isSubmitting} onPress={send} />
        </>
      }
    >
      <FormMoney
        control={control}
        name="terms.rentPcm"
        label={offerWords.rent}
        hint={offerWords.advertised(home.rentPcm)}
      />
      <FormDay control={control} name="terms.startDate" label={offerWords.startDate} min={ukDay()} />
      <FormText
        multiline
        control={control}
        name="terms.requests"
        label={offerWords.requestsLabel}
        hint={offerWords.requestsHint}
      />
      <FormText multiline control={control} name="note" label={words.note} hint={words.hint} />
    </Sheet>
  );
}
