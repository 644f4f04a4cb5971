import { useState, type ReactElement } from 'react';
import { viewingsApi } from '#domain/viewings/api';
import { isOpenViewing, type Viewing } from '#domain/viewings/viewing';
import { useStack } from '@/app/navigation/actions';
import { AppText } from '@/components/ui/AppText';
import { askToConfirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { inboxWords, reportWords, viewingWords } from '@/constants/viewingWords';
import { requireOnline } from '@/services/api';
import { useViewingWrite } from '@/services/viewings';
import { useAccount } from '@/stores/session';
import { AgentAnswer } from './AgentAnswer';
import { AttendeeSheet } from './AttendeeSheet';
import { ReportSheet } from './ReportSheet';

/** Whatever this person can do to a viewing now. */
export function ViewingActions({
  viewing,
  canRebook,
}: {
  viewing: Viewing;
  canRebook?: boolean;
}): ReactElement {
  const { id, status, slot, propertyId, searchId } = viewing;
  const { role } = useAccount();
  const stack = useStack();
  const [sheet, setSheet] = useState<'attendees' | 'report'>();
  const cancel = useViewingWrite(viewingsApi.cancel);
  const finish = useViewingWrite(viewingsApi.finish);

  const records = role === 'concierge' && status === 'pending' && !!viewing.foundElsewhere;
  const answers = records || (role === 'agent' && status === 'pending');
  const begun = status === 'confirmed' && Date.parse(slot) <= Date.now();
  const tribeSide = role !== 'agent';
  const close = (): void => setSheet(undefined);
  const askToCancel = async (): Promise<void> => {
    if (requireOnline() && (await askToConfirm(viewingWords.cancelPrompt))) cancel.mutate({ params: { id } });
  };

  const links = [
    role === 'concierge' && (begun || status === 'done') && (
      <TextLink
        key="report"
        icon="edit-3"
        label={viewing.report ? reportWords.edit : reportWords.write}
        onPress={() => requireOnline() && setSheet('report')}
      />
    ),
    begun && (
      <TextLink
        key="done"
        icon="check"
        label={viewingWords.markDone}
        onPress={() => finish.mutate({ params: { id } })}
      />
    ),
    tribeSide && isOpenViewing(viewing) && (
      <TextLink
        key="who"
        label={viewingWords.whoGoes}
        onPress={() => requireOnline() && setSheet('attendees')}
      />
    ),
    (tribeSide ? isOpenViewing(viewing) : status === 'confirmed') && (
      <TextLink key="cancel" tone="error" label={viewingWords.cancel} onPress={askToCancel} />
    ),
    canRebook && status === 'declined' && viewing.property.status === 'live' && (
      <TextLink
        key="again"
        label={viewingWords.askAgain}
        onPress={() => stack.navigate('BookViewing', { propertyId, searchId })}
      />
    ),
  ].filter(Boolean);

  return (
    <>
      {records && (
        <AppText variant="small" tone="quiet">
          {inboxWords.recordAnswer}
        </AppText>
      )}
      {answers && <AgentAnswer viewing={viewing} />}
      {links.length > 0 && (
        <Row wrap spread>
          {links}
        </Row>
      )}
      {sheet === 'attendees' && <AttendeeSheet viewing={viewing} onClose={close} />}
      {sheet === 'report' && <ReportSheet viewing={viewing} onClose={close} />}
    </>
  );
}
