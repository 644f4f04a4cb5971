import type { ReactElement } from 'react';
import { TEST_CARDS, type ConciergeTerms } from '#domain/concierge/api';
import { PACKAGES, type ConciergeRequest } from '#domain/concierge/request';
import { formatPence } from '#domain/money';
import type { ScreenProps } from '@/app/navigation/routes';
import { requestLine } from '@/components/concierge/requestPhrases';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chips';
import { FactRow } from '@/components/ui/ListRow';
import { Notice, PrivacyNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { StepHeading } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { TextField } from '@/components/ui/TextField';
import { WaitingScreen } from '@/components/ui/WaitingScreen';
import { packageWords, paymentWords, shareWords, statusWords } from '@/constants/conciergeWords';
import { useFeePayment, type FeePayment } from '@/hooks/concierge/useFeePayment';
import { useConciergeRequest, useConciergeTerms } from '@/services/concierge';

const PACKAGE_CHOICES = PACKAGES.map((value) => ({ value, label: packageWords[value].name }));
const inFours = (card: string): string => card.replace(/\d{4}(?=\d)/g, '$& ');

function sharingLine({ shares, userId }: ConciergeRequest): string {
  const lines = shares
    .filter(({ status }) => status !== 'withdrawn')
    .map(({ owner, city }) =>
      owner.id === userId ? shareWords.willShare(city) : shareWords.willAsk(owner.displayName),
    );
  return [...lines, shareWords.explained].join(' ');
}

function TestCardPanel({ card, setCard }: FeePayment): ReactElement {
  return (
    <Panel title={paymentWords.testMode} subtitle={paymentWords.testModeDetail}>
      <Row wrap>
        <Chip
          icon="check"
          label={paymentWords.goodCard}
          onPress={() => setCard(inFours(TEST_CARDS.succeeds))}
        />
        <Chip icon="x" label={paymentWords.badCard} onPress={() => setCard(inFours(TEST_CARDS.declined))} />
      </Row>
      <TextField
        label={paymentWords.card}
        icon="credit-card"
        inputMode="numeric"
        autoComplete="off"
        value={card}
        onChangeText={setCard}
      />
    </Panel>
  );
}

function FeeStep({
  request,
  mode,
}: {
  request: ConciergeRequest;
  mode: ConciergeTerms['payments'];
}): ReactElement {
  const fee = useFeePayment(request, mode === 'test');
  const total = formatPence(request.amountPence ?? 0);
  const state = request.payment?.state ?? 'unpaid';
  return (
    <Screen
      title={paymentWords.title}
      subtitle={requestLine(request)}
      footer={
        <>
          {fee.failure ? (
            <Notice tone="error" message={fee.failure} />
          ) : (
            <Notice
              tone="warning"
              message={mode === 'off' ? paymentWords.off : fee.busy ? undefined : paymentWords.notes[state]}
            />
          )}
          {fee.reopen ? (
            <ActionButton label={paymentWords.openPage} icon="external-link" onPress={fee.reopen} />
          ) : (
            <ActionButton
              label={paymentWords.pay(total)}
              icon="lock"
              busy={fee.busy}
              disabled={mode === 'off'}
              onPress={fee.pay}
            />
          )}
        </>
      }
    >
      <StepHeading step={2} of={2} title={paymentWords.step} />
      <Panel title={paymentWords.summary} action={<Tag {...statusWords[request.status]} />}>
        {fee.changePackage ? (
          <Segments
            label={paymentWords.package}
            hideLabel
            options={PACKAGE_CHOICES}
            value={request.package}
            onChange={fee.changePackage}
          />
        ) : (
          <FactRow label={paymentWords.package} value={packageWords[request.package].name} />
        )}
        <FactRow total label={paymentWords.total} value={total} />
        <AppText variant="small" tone="quiet">
          {paymentWords.refundsDetail}
        </AppText>
      </Panel>
      {mode === 'test' && <TestCardPanel {...fee} />}
      {mode === 'gateway' && <Notice icon="credit-card" message={paymentWords.elsewhere} />}
      <PrivacyNotice message={sharingLine(request)} />
    </Screen>
  );
}

export function FeeScreen({ route }: ScreenProps<'ConciergePayment'>): ReactElement {
  const request = useConciergeRequest(route.params.requestId);
  const terms = useConciergeTerms();
  if (request.data && terms.data) return <FeeStep request={request.data} mode={terms.data.payments} />;
  return <WaitingScreen title={paymentWords.title} query={request.data ? terms : request} />;
}
