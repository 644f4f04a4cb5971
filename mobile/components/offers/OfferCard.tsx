import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { homeLabel } from '#domain/listings/home';
import { formatPounds } from '#domain/money';
import type { Offer, OfferStatus } from '#domain/offers/offer';
import { formatDay } from '#domain/time';
import { HomeRow } from '@/components/homes/HomeRow';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { Tag, type TagTone } from '@/components/ui/Tag';
import { TextLink } from '@/components/ui/TextLink';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { IconLine } from '@/components/viewings/IconLine';
import { corners } from '@/constants/corners';
import { offerStatusWords, offerWords } from '@/constants/offerWords';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { timeWords, viewingWords } from '@/constants/viewingWords';
import { useAccount } from '@/stores/session';
import { OfferMoves } from './OfferMoves';

const TONES: Record<OfferStatus, TagTone> = {
  draft: 'warning',
  returned: 'warning',
  sent: 'info',
  countered: 'warning',
  accepted: 'good',
  declined: 'error',
  withdrawn: 'neutral',
  cancelled: 'neutral',
};

function againstAsking({ savingPcm, status }: Offer, isAgent: boolean): string {
  if (savingPcm === 0) return offerWords.atAsking;
  if (savingPcm < 0) return offerWords.above(-savingPcm);
  return status === 'accepted' && !isAgent ? offerWords.saving(savingPcm) : offerWords.below(savingPcm);
}

function timelineStep({ steps, clientName }: Offer, index: number): TimelineStep {
  const step = steps[index];
  const setsTerms =
    index === 0 || offerWords.stepTerms(step.terms) !== offerWords.stepTerms(steps[index - 1].terms);
  const lines = [
    timeWords.full(step.at),
    setsTerms && offerWords.stepTerms(step.terms),
    step.note && viewingWords.note(step.note),
  ];
  return {
    state: 'done',
    title: offerWords.step(step, clientName),
    detail: lines.filter(Boolean).join('\n'),
  };
}

/** An offer's present terms and history, with the moves open to this person. */
export function OfferCard({ offer }: { offer: Offer }): ReactElement {
  const { property, status, terms, steps, address, clientName } = offer;
  const isAgent = useAccount().role === 'agent';
  const [showHistory, setShowHistory] = useState(false);
  const last = steps[steps.length - 1];
  const myMove = offer.moves.some(({ move }) => move === 'approve' || move === 'accept');

  return (
    <Panel aria-label={offerWords.about(homeLabel(property))}>
      <HomeRow home={{ ...property, rentPcm: offer.askingRentPcm }} />
      <Column gap="xs" style={styles.terms}>
        <Row wrap gap="xs">
          {!(isAgent && myMove) && <Tag tone={TONES[status]} label={offerStatusWords[status]} />}
          {myMove && <Tag tone="solid" label={offerWords.yourAnswer} />}
        </Row>
        <AppText variant="display" tone="onNavy">
          {formatPounds(terms.rentPcm)} <AppText tone="onNavyQuiet">{offerWords.perMonth}</AppText>
        </AppText>
        <AppText variant="label" tone="onNavyGold">
          {againstAsking(offer, isAgent)}
        </AppText>
      </Column>
      <FactRow label={offerWords.startDate} value={formatDay(terms.startDate)} />
      {(isAgent || !!address || !!terms.requests) && (
        <Column gap="xs">
          {isAgent && <IconLine icon="user" text={offerWords.from(clientName)} />}
          {!!address && <IconLine icon="map-pin" text={address} />}
          {!!terms.requests && <IconLine icon="list" text={offerWords.requests(terms.requests)} />}
        </Column>
      )}
      <Notice
        tone="neutral"
        icon="message-square"
        title={last.by ? offerWords.noteFrom[last.by] : undefined}
        message={last.note}
      />
      {isAgent && status === 'accepted' && property.status === 'live' && (
        <Notice message={offerWords.letReminder} />
      )}
      {steps.length > 1 && (
        <TextLink
          icon={showHistory ? 'chevron-up' : 'chevron-down'}
          label={showHistory ? offerWords.hideHistory : offerWords.showHistory(steps.length)}
          aria-expanded={showHistory}
          onPress={() => setShowHistory(!showHistory)}
        />
      )}
      {showHistory && <Timeline steps={steps.map((_, index) => timelineStep(offer, index))} />}
      <OfferMoves offer={offer} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  terms: { backgroundColor: palette.navy, borderRadius: corners.button, padding: space.lg },
});
