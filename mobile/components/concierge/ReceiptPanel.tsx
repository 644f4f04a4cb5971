import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import type { ConciergeRequest } from '#domain/concierge/request';
import { formatPence } from '#domain/money';
import { formatDay, ukDay } from '#domain/time';
import { IconButton } from '@/components/ui/IconButton';
import { FactRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Divider } from '@/components/ui/Stack';
import { announce } from '@/components/ui/toasts';
import { paymentWords } from '@/constants/conciergeWords';
import { requestLine } from './requestPhrases';
import { StackedFact } from './StackedFact';

const onDay = (instant: string | null): string | null => instant && formatDay(ukDay(instant));

export function ReceiptPanel({ request }: { request: ConciergeRequest }): ReactNode {
  const { payment, paymentRef, amountPence } = request;
  if (!payment || !paymentRef || amountPence === null) return null;
  const lines = [
    [paymentWords.package, requestLine(request)],
    [paymentWords.billedTo, request.client.displayName],
    [paymentWords.paidOn, onDay(payment.paidAt)],
    [paymentWords.reference, paymentRef],
    [paymentWords.refundedOn, onDay(payment.refundedAt)],
    [paymentWords.refundReference, payment.refundRef],
  ].filter((line): line is [string, string] => Boolean(line[1]));
  const total = formatPence(amountPence);
  const copy = async (): Promise<void> => {
    const text = [...lines, [paymentWords.totalPaid, total]].map((line) => line.join(': '));
    await setStringAsync(
      [paymentWords.receipt, ...text, ...(payment.test ? [paymentWords.testReceipt] : [])].join('\n'),
    );
    announce(paymentWords.copied);
  };
  return (
    <Panel
      title={paymentWords.receipt}
      action={<IconButton icon="copy" label={paymentWords.copy} onPress={copy} />}
    >
      {lines.map(([label, value]) => (
        <StackedFact key={label} label={label} value={value} />
      ))}
      <Divider />
      <FactRow total label={paymentWords.totalPaid} value={total} />
      {payment.test && <Notice tone="neutral" message={paymentWords.testReceipt} />}
    </Panel>
  );
}
