import { useState, type ReactElement } from 'react';
import type { MoveInList, MoveInTask } from '#domain/concierge/moveIn';
import { isWorking, type ConciergeRequest } from '#domain/concierge/request';
import { formatDay } from '#domain/time';
import type { ScreenProps } from '@/app/navigation/routes';
import { EndingButtons } from '@/components/concierge/EndingButtons';
import { StartDateSheet, TaskSheet } from '@/components/concierge/MoveInSheets';
import { MoveInTaskRow } from '@/components/concierge/MoveInTaskRow';
import { audienceOf } from '@/components/concierge/requestPhrases';
import { ActionButton } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { EmptyState, Loaded } from '@/components/ui/States';
import { TextLink } from '@/components/ui/TextLink';
import { journeyWords, moveInWords } from '@/constants/conciergeJourneyWords';
import { requireOnline } from '@/services/api';
import { useConciergeRequest, useMoveInList } from '@/services/concierge';
import { useAccount } from '@/stores/session';

function MoveInBody({
  request,
  list: { startDate, items },
}: {
  request: ConciergeRequest;
  list: MoveInList;
}): ReactElement {
  const [editing, setEditing] = useState<'start' | 'new' | MoveInTask>();
  const edit = (what: typeof editing): void => setEditing(requireOnline() ? what : undefined);
  const sheet = { requestId: request.id, onClose: () => setEditing(undefined) };
  const canChange = request.standing !== 'guest' && isWorking(request.status);
  const done = items.filter(({ doneAt }) => doneAt).length;
  const progress = journeyWords.ticked(done, items.length);
  return (
    <>
      <Panel
        title={startDate ? moveInWords.starts(formatDay(startDate)) : moveInWords.undated}
        subtitle={startDate || !canChange ? progress : moveInWords.undatedDetail}
      >
        <ProgressBar label={progress} value={done / Math.max(1, items.length)} />
        {canChange && !startDate && (
          <ActionButton icon="calendar" label={moveInWords.setStart} onPress={() => edit('start')} />
        )}
        {canChange && !!startDate && (
          <TextLink icon="calendar" label={moveInWords.changeStart} onPress={() => edit('start')} />
        )}
      </Panel>
      {items.length === 0 && (
        <EmptyState icon="check-square" title={moveInWords.empty} message={moveInWords.emptyDetail} />
      )}
      <Column>
        {items.map((task) => (
          <MoveInTaskRow
            key={task.id}
            request={request}
            task={task}
            onEdit={canChange ? () => edit(task) : undefined}
          />
        ))}
      </Column>
      {canChange && (
        <ActionButton variant="secondary" icon="plus" label={moveInWords.add} onPress={() => edit('new')} />
      )}
      {canChange && done === items.length && request.status === 'active' && (
        <EndingButtons request={request} />
      )}
      {editing === 'start' && <StartDateSheet {...sheet} startDate={startDate} />}
      {editing && editing !== 'start' && (
        <TaskSheet {...sheet} task={editing === 'new' ? undefined : editing} />
      )}
    </>
  );
}

export function MoveInScreen({ route }: ScreenProps<'MoveIn'>): ReactElement {
  const me = useAccount();
  const request = useConciergeRequest(route.params.requestId);
  const list = useMoveInList(route.params.requestId);
  return (
    <Screen
      title={moveInWords.title}
      subtitle={request.data && audienceOf(request.data, me.id)}
      onRefresh={list.refetch}
    >
      <Loaded query={request}>
        {(loaded) => <Loaded query={list}>{(tasks) => <MoveInBody request={loaded} list={tasks} />}</Loaded>}
      </Loaded>
    </Screen>
  );
}
