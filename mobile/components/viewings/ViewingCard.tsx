import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { homeLabel } from '#domain/listings/home';
import type { Viewing, ViewingReport } from '#domain/viewings/viewing';
import { useStack } from '@/app/navigation/actions';
import { HomeRow } from '@/components/homes/HomeRow';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Column, Divider, Row } from '@/components/ui/Stack';
import { inboxWords, reportWords, timeWords, viewingWords } from '@/constants/viewingWords';
import { useAccount } from '@/stores/session';
import { IconLine } from './IconLine';
import { ViewingActions } from './ViewingActions';
import { ViewingStatusTag } from './ViewingStatusTag';

function Report({ report }: { report: ViewingReport }): ReactElement {
  return (
    <Column gap="sm">
      <Divider />
      <AppText variant="eyebrow" tone="gold">
        {reportWords.by(report.author.displayName)}
      </AppText>
      <AppText>{report.text}</AppText>
      {report.photos.length > 0 && <PhotoStrip photos={report.photos} label={reportWords.title} />}
      <AppText variant="small" tone="quiet">
        {reportWords.outside}
      </AppText>
    </Column>
  );
}

interface Props {
  viewing: Viewing;
  /** On a screen that is already about this home. */
  hideHome?: boolean;
  /** Under a heading that names the day. */
  clockOnly?: boolean;
}

/** A viewing as the tribe, their concierge or the agent sees it, with what they can do about it. */
export function ViewingCard({ viewing, hideHome, clockOnly }: Props): ReactElement {
  const { status, slot, slots, takenSlots, property, propertyId, searchId, address, note, reason, report } =
    viewing;
  const isAgent = useAccount().role === 'agent';
  const stack = useStack();
  const pending = status === 'pending';
  const others = pending ? slots.filter((time) => time !== slot) : [];
  const openHome = (): void => stack.push('HomeDetail', { propertyId, searchId });

  return (
    <Panel aria-label={`${homeLabel(property)}, ${timeWords.full(slot)}`}>
      <Column gap="none">
        <Row wrap spread>
          <AppText variant="heading" style={styles.time}>
            {clockOnly ? timeWords.clock(slot) : timeWords.full(slot)}
          </AppText>
          <ViewingStatusTag status={status} />
        </Row>
        {others.map((time) => (
          <AppText key={time} variant="small" tone="quiet">
            {viewingWords.or(timeWords.full(time))}
          </AppText>
        ))}
      </Column>
      {!hideHome && <HomeRow home={property} onPress={isAgent ? undefined : openHome} />}
      <Column gap="xs">
        {(!!address || pending) && (
          <IconLine
            icon="map-pin"
            tone={address ? 'ink' : 'quiet'}
            text={address || viewingWords.addressLater}
          />
        )}
        {isAgent && <IconLine icon="user" text={inboxWords.from(viewing.requesterName)} />}
        {status !== 'declined' && status !== 'cancelled' && (
          <IconLine
            icon="users"
            text={viewingWords.going(
              viewing.attendees.map(({ displayName }) => displayName),
              status === 'done',
            )}
          />
        )}
        {!!note && <IconLine icon="message-square" tone="quiet" text={viewingWords.note(note)} />}
        {takenSlots.map((time) => (
          <IconLine
            key={time}
            icon="alert-triangle"
            tone="warning"
            text={viewingWords.taken(timeWords.full(time))}
          />
        ))}
      </Column>
      <Notice
        tone="neutral"
        title={status === 'declined' ? viewingWords.agentsReason : undefined}
        message={reason}
      />
      {report && <Report report={report} />}
      <ViewingActions viewing={viewing} canRebook={!isAgent && !hideHome} />
    </Panel>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 1 } });
