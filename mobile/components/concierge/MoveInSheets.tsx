import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  moveInApi,
  TASK_DOERS,
  taskInputSchema,
  type MoveInTask,
  type TaskInput,
} from '#domain/concierge/moveIn';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormChoice, FormDay, FormText } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextLink } from '@/components/ui/TextLink';
import { moveInWords } from '@/constants/conciergeJourneyWords';
import { useMoveInChange } from '@/services/concierge';

interface SheetProps {
  requestId: string;
  onClose: () => void;
}

export function StartDateSheet({
  requestId,
  startDate,
  onClose,
}: SheetProps & { startDate: string | null }): ReactElement {
  const form = useForm({
    resolver: zodResolver(moveInApi.schedule.body),
    defaultValues: { startDate: startDate ?? '' },
  });
  const schedule = useMoveInChange(moveInApi.schedule, { inlineErrors: true, onSuccess: onClose });
  const save = form.handleSubmit((body) => schedule.mutate({ params: { id: requestId }, body }));
  return (
    <Sheet
      title={moveInWords.setStart}
      onClose={onClose}
      footer={<ActionButton label={moveInWords.saveStart} busy={schedule.isPending} onPress={save} />}
    >
      <FormDay
        control={form.control}
        name="startDate"
        label={moveInWords.startField}
        hint={moveInWords.startHint}
      />
      <Notice tone="error" message={schedule.error?.message} />
    </Sheet>
  );
}

const DOERS = TASK_DOERS.map((value) => ({ value, label: moveInWords.doers[value] }));
const BLANK_TASK: TaskInput = { title: '', doer: 'client', dueOn: null };

/** Edits `task`, or adds one when there is none. */
export function TaskSheet({
  requestId: id,
  task,
  onClose,
}: SheetProps & { task?: MoveInTask }): ReactElement {
  const form = useForm<TaskInput>({
    resolver: zodResolver(taskInputSchema),
    defaultValues: task ?? BLANK_TASK,
  });
  const closing = { inlineErrors: true, onSuccess: onClose };
  const add = useMoveInChange(moveInApi.addTask, closing);
  const edit = useMoveInChange(moveInApi.editTask, closing);
  const remove = useMoveInChange(moveInApi.deleteTask, closing);
  const save = form.handleSubmit((body) =>
    task ? edit.mutate({ params: { id, taskId: task.id }, body }) : add.mutate({ params: { id }, body }),
  );
  return (
    <Sheet
      title={task ? moveInWords.editTitle : moveInWords.add}
      onClose={onClose}
      unsaved={form.formState.isDirty}
      footer={<ActionButton label={moveInWords.save} busy={add.isPending || edit.isPending} onPress={save} />}
    >
      <FormText control={form.control} name="title" label={moveInWords.taskField} />
      <FormChoice control={form.control} name="doer" label={moveInWords.doerField} options={DOERS} />
      <FormDay control={form.control} name="dueOn" label={moveInWords.dueField} />
      <Notice tone="error" message={(add.error ?? edit.error ?? remove.error)?.message} />
      {task && (
        <TextLink
          tone="error"
          icon="trash-2"
          label={moveInWords.remove}
          onPress={() => remove.mutate({ params: { id, taskId: task.id } })}
        />
      )}
    </Sheet>
  );
}
