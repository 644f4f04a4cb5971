import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { tallyFindings, worstFirst, type Finding, type LeaseOutcome } from '#domain/lease/finding';
import type { LeaseNote, LeaseReview } from '#domain/lease/review';
import { AppText } from '@/components/ui/AppText';
import { Notice, PrivacyNotice } from '@/components/ui/Notice';
import { Panel, Section } from '@/components/ui/Panel';
import { Column, Divider } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { announceFailure } from '@/components/ui/toasts';
import { leaseWords } from '@/constants/leaseWords';
import { openLease } from '@/services/lease';
import { CashPanel } from './CashPanel';
import { FindingHeading, FindingText } from './FindingParts';
import { VersionChanges } from './VersionChanges';

interface GroupProps {
  findings?: Finding[];
  notes?: LeaseNote[];
  author: string;
}

function Points({ findings = [], notes = [], author }: GroupProps): ReactElement {
  return (
    <Panel>
      {findings.map((finding, index) => (
        <Fragment key={finding.rule}>
          {index > 0 && <Divider />}
          <Column gap="xs">
            <FindingHeading {...finding} />
            <FindingText finding={finding} />
          </Column>
        </Fragment>
      ))}
      {notes.map(({ text }, index) => (
        <Fragment key={index}>
          {findings.length + index > 0 && <Divider />}
          <Column gap="xs">
            <AppText variant="strong">{leaseWords.noteBy(author)}</AppText>
            <AppText>{text}</AppText>
          </Column>
        </Fragment>
      ))}
    </Panel>
  );
}

function Group({ title, ...points }: GroupProps & { title: string }): ReactNode {
  if (!points.findings?.length && !points.notes?.length) return null;
  return (
    <Section title={title}>
      <Points {...points} />
    </Section>
  );
}

interface Props {
  requestId: string;
  review: LeaseReview;
  previous: LeaseReview | undefined;
}

/** A published review in plain English, worst first. */
export function ReviewReader({ requestId, review, previous }: Props): ReactElement {
  const { findings, notes, summary, document, authorName: author } = review;
  const [showRest, setShowRest] = useState(false);
  const found = (...outcomes: LeaseOutcome[]): Finding[] =>
    worstFirst(findings.filter(({ outcome }) => outcomes.includes(outcome)));
  const noted = (wanted: LeaseNote['level']): LeaseNote[] => notes.filter(({ level }) => level === wanted);
  const rest = found('ok', 'out_of_scope');
  return (
    <>
      <Panel variant="navy">
        <Column gap="xs">
          <AppText variant="eyebrow" tone="onNavyGold">
            {leaseWords.versionOf(review.version, review.homeLabel)}
          </AppText>
          <AppText variant="title" tone="onNavy" level={2}>
            {tallyFindings(findings)}
          </AppText>
        </Column>
        {!!summary && <AppText tone="onNavy">{summary}</AppText>}
        <AppText variant="small" tone="onNavyQuiet">
          {leaseWords.byline(author, review.publishedAt!)}. {leaseWords.notAdvice}.
        </AppText>
        {document && (
          <TextLink
            tone="onNavy"
            icon="file-text"
            label={leaseWords.openLease}
            onPress={() => openLease(requestId, document).catch(() => announceFailure(leaseWords.openFailed))}
          />
        )}
      </Panel>
      <Group title={leaseWords.breaches} findings={found('breach')} author={author} />
      <Group title={leaseWords.queries} findings={found('query')} notes={noted('concern')} author={author} />
      {previous && <VersionChanges before={previous} after={review} />}
      <CashPanel terms={review.terms} findings={findings} />
      <Group title={leaseWords.tips} notes={noted('tip')} author={author} />
      <Group title={leaseWords.unknowns} findings={found('unknown')} author={author} />
      {rest.length > 0 && (
        <TextLink
          icon={showRest ? 'chevron-up' : 'chevron-down'}
          label={showRest ? leaseWords.hideChecked : leaseWords.showChecked(rest.length)}
          aria-expanded={showRest}
          onPress={() => setShowRest(!showRest)}
        />
      )}
      {showRest && <Group title={leaseWords.checked} findings={rest} author={author} />}
      <Notice title={leaseWords.notAdvice} message={leaseWords.scope(review.nation)} />
      <PrivacyNotice message={leaseWords.privacy} />
    </>
  );
}
