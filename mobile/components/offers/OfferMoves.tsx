import { useState, type ReactNode } from 'react';
import { offersApi } from '#domain/offers/api';
import type { Offer, OfferMove } from '#domain/offers/offer';
import { ActionButton } from '@/components/ui/ActionButton';
import { askToConfirm } from '@/components/ui/confirm';
import { Column } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { announceFailure } from '@/components/ui/toasts';
import { ReasonSheet } from '@/components/viewings/ReasonSheet';
import { offerWords } from '@/constants/offerWords';
import { requireOnline } from '@/services/api';
import { useOfferWrite } from '@/services/offers';
import { OfferTermsSheet } from './OfferTermsSheet';

type FormMove = 'draft' | 'counter' | 'return' | 'decline';

const ENDINGS: OfferMove[] = ['decline', 'withdraw'];

/** The buttons for the moves that the server allows this person now. */
export function OfferMoves({ offer }: { offer: Offer }): ReactNode {
  const [form, setForm] = useState<FormMove>();
  const { mutateAsync, isPending } = useOfferWrite(offersApi.move, { inlineErrors: true });
  const params = { id: offer.id };
  const step = offer.steps.length;
  const close = (): void => setForm(undefined);

  async function begin(move: OfferMove): Promise<void> {
    if (!requireOnline()) return;
    if (move !== 'approve' && move !== 'accept' && move !== 'withdraw') return setForm(move);
    // `step` is from before the question, so an answer never applies to terms that changed meanwhile.
    if (await askToConfirm(offerWords.confirm[move](offer.terms)))
      await mutateAsync({ params, body: { move, step } }).catch(announceFailure);
  }

  if (offer.moves.length === 0 && !form) return null;
  const moves = [...offer.moves].sort(
    (a, b) => Number(ENDINGS.includes(a.move)) - Number(ENDINGS.includes(b.move)),
  );
  return (
    <Column gap="sm">
      {moves.map(({ move, as }) => {
        const label = offerWords.move(move, as === 'agent' && offer.foundElsewhere);
        return ENDINGS.includes(move) ? (
          <TextLink
            key={move}
            centred
            tone="error"
            label={offer.status === 'accepted' ? offerWords.callOff : label}
            onPress={() => begin(move)}
          />
        ) : (
          <ActionButton
            key={move}
            variant={move === 'approve' || move === 'accept' ? 'navy' : 'secondary'}
            label={label}
            disabled={isPending}
            onPress={() => begin(move)}
          />
        );
      })}
      {(form === 'draft' || form === 'counter') && (
        <OfferTermsSheet
          move={form}
          home={offer.property}
          terms={offer.terms}
          onSend={(values) => mutateAsync({ params, body: { ...values, move: form, step } })}
          onClose={close}
        />
      )}
      {(form === 'return' || form === 'decline') && (
        <ReasonSheet
          {...offerWords.reasons[form]}
          onSend={(note) => mutateAsync({ params, body: { move: form, note, step } })}
          onClose={close}
        />
      )}
    </Column>
  );
}
