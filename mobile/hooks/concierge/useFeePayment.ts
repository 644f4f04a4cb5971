import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { hiringApi } from '#domain/concierge/api';
import { isHired, type ConciergePackage, type ConciergeRequest } from '#domain/concierge/request';
import { goToTab } from '@/app/navigation/actions';
import { announce } from '@/components/ui/toasts';
import { paymentWords } from '@/constants/conciergeWords';
import { refresh } from '@/services/api';
import { keepRequest, useConciergeRequest, useRequestChange } from '@/services/concierge';
import { openOutside } from '@/services/openOutside';

const WATCH_MS = 3000;

export interface FeePayment {
  card: string;
  setCard: (card: string) => void;
  pay: () => void;
  busy: boolean;
  failure: string | undefined;
  /** Opens the gateway's page again, while it is waiting for the card. */
  reopen: (() => void) | undefined;
  /** Undefined once a payment has begun. */
  changePackage: ((chosen: ConciergePackage) => void) | undefined;
}

const openGatewayPage = (url: string): void => openOutside(url, paymentWords.cannotOpen);

/** The card number lives only in this state and in the one call that sends it. */
export function useFeePayment(
  { id, status, payment }: ConciergeRequest,
  takesTestCards: boolean,
): FeePayment {
  const [card, setCard] = useState('');
  const params = { id };
  const charge = useRequestChange(hiringApi.pay, {
    inlineErrors: true,
    onSuccess(request) {
      keepRequest(request);
      if (request.payment?.url) openGatewayPage(request.payment.url);
    },
  });
  const edit = useRequestChange(hiringApi.edit, { onSuccess: keepRequest });
  const underWay = payment?.state === 'pending' || payment?.state === 'unconfirmed';
  useConciergeRequest(id, underWay && WATCH_MS);

  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || status === 'awaiting_payment') return;
    if (isHired(status)) announce(paymentWords.paid);
    goToTab('Concierge');
  }, [status, focused]);

  const { error } = charge;
  const url = payment?.url;
  return {
    card,
    failure: error?.message,
    busy: charge.isPending || edit.isPending,
    setCard(typed) {
      setCard(typed);
      if (error) charge.reset();
    },
    pay: () =>
      charge.mutate(
        { params, body: takesTestCards ? { paymentMethod: card } : {} },
        { onError: () => void refresh(hiringApi.read, params) },
      ),
    reopen: url ? () => openGatewayPage(url) : undefined,
    changePackage:
      underWay || charge.isPending
        ? undefined
        : (chosen) => edit.mutate({ params, body: { package: chosen } }),
  };
}
