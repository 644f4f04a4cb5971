import type { ReactElement } from 'react';
import { moveInApi, type MoveInTask } from '#domain/concierge/moveIn';
import type { ConciergeRequest } from '#domain/concierge/request';
import { formatDay, ukDay } from '#domain/time';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { TickBox } from '@/components/ui/Toggles';
import { moveInWords } from '@/constants/conciergeJourneyWords';
import { keepMoveInList, useMoveInChange } from '@/services/concierge';

interface Props {
  request: ConciergeRequest;
  task: MoveInTask;
  /** Left out for someone who may only read the list. */
  onEdit?: () => void;
}

export function MoveInTaskRow({ request, task, onEdit }: Props): ReactElement {
  const tick = useMoveInChange(moveInApi.editTask, { onSuccess: (list) => keepMoveInList(request.id, list) });
  const { title, detail, doer, dueOn } = task;
  const done = (tick.isPending ? tick.variables.body.done : undefined) ?? task.doneAt !== null;
  const late = dueOn !== null && dueOn < ukDay();
  const who =
    doer === request.standing ? moveInWords.you : (request[doer]?.displayName ?? moveInWords.doers[doer]);
  return (
    <Panel>
      <Row align="flex-start">
        <Column grow>
          {onEdit ? (
            <TickBox
              label={title}
              hint={done ? undefined : detail}
              value={done}
              onChange={(value) =>
                tick.mutate({ params: { id: request.id, taskId: task.id }, body: { done: value } })
              }
            />
          ) : (
            <ListRow icon={done ? 'check' : 'circle'} title={title} subtitle={detail} />
          )}
        </Column>
        {onEdit && <IconButton icon="edit-2" label={moveInWords.edit(title)} onPress={onEdit} />}
      </Row>
      <Row wrap>
        {done && <Tag tone="good" icon="check" label={moveInWords.done} />}
        {!done && dueOn && (
          <Tag
            tone={late ? 'error' : 'gold'}
            icon="calendar"
            label={moveInWords.due(formatDay(dueOn), late)}
          />
        )}
        <Tag icon="user" label={who} />
      </Row>
    </Panel>
  );
}
