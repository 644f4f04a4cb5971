import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { homeLabel } from '#domain/listings/home';
import { formatPounds } from '#domain/money';
import { exactUkClock, localClock, ukDay } from '#domain/time';
import { appointmentOf, clash } from '#domain/viewings/dayPlan';
import type { DiaryDueDate, DiaryViewing } from '#domain/viewings/deskApi';
import { useStack } from '@/app/navigation/actions';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { diaryWords } from '@/constants/viewingWords';
import { useAccount } from '@/stores/session';
import { ViewingStatusTag } from './ViewingStatusTag';

interface Props {
  viewing: DiaryViewing;
  sameDay: DiaryViewing[];
  divided: boolean;
}

export function DiaryViewingRow({ viewing, sameDay, divided }: Props): ReactElement {
  const { slot, status, searchId, clientName, property, report } = viewing;
  const { id: myId } = useAccount();
  const stack = useStack();
  const isMine = ({ attendees }: DiaryViewing): boolean => attendees.some(({ id }) => id === myId);
  const mine = isMine(viewing);
  const clashes = sameDay.some(
    (other) =>
      other !== viewing &&
      isMine(other) &&
      clash(
        appointmentOf(viewing),
        appointmentOf(other),
        (other.slot > slot ? other : viewing).travelMode ?? 'transit',
      ),
  );
  const local = localClock(slot);
  return (
    <Tappable
      onPress={() => stack.navigate('Viewings', { searchId })}
      style={[styles.row, divided && styles.divided]}
    >
      <Column gap="none" style={styles.time}>
        <AppText variant="strong">{exactUkClock(slot)}</AppText>
        {!!local && (
          <AppText variant="caption" tone="quiet">
            {diaryWords.local(local)}
          </AppText>
        )}
      </Column>
      <Column gap="xs" grow>
        <Column gap="none">
          <AppText variant="strong">{clientName}</AppText>
          <AppText variant="small" tone="quiet">
            {diaryWords.where(homeLabel(property), viewing.address ?? formatPounds(property.rentPcm))}
          </AppText>
        </Column>
        <Row wrap gap="xs">
          <ViewingStatusTag status={status} />
          {mine && status !== 'done' && <Tag tone="gold" label={diaryWords.youGo} />}
          {mine && status !== 'done' && clashes && (
            <Tag tone="error" icon="alert-triangle" label={diaryWords.clash} />
          )}
          {mine && status === 'done' && !report && (
            <Tag tone="warning" icon="edit-3" label={diaryWords.reportDue} />
          )}
        </Row>
      </Column>
      <Icon name="chevron-right" colour={palette.control} />
    </Tappable>
  );
}

export function DueDateRow({ dueDate, divided }: { dueDate: DiaryDueDate; divided: boolean }): ReactElement {
  const { title, clientName, dueOn, requestId } = dueDate;
  const stack = useStack();
  return (
    <ListRow
      icon="flag"
      title={title}
      subtitle={diaryWords.due(clientName, dueOn)}
      danger={dueOn < ukDay()}
      divided={divided}
      onPress={() => stack.navigate('DeskClient', { requestId })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.md },
  divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
  time: { minWidth: 44, maxWidth: 84 },
});
