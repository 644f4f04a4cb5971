import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { deskApi, noteInputSchema } from '#domain/concierge/desk';
import { formatUkTime } from '#domain/time';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { askToConfirm } from '@/components/ui/confirm';
import { FormText } from '@/components/ui/FormFields';
import { IconButton } from '@/components/ui/IconButton';
import { Notice, PrivacyNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Column, Divider, Row } from '@/components/ui/Stack';
import { Loaded } from '@/components/ui/States';
import { TextLink } from '@/components/ui/TextLink';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { deskWords } from '@/constants/conciergeJourneyWords';
import { useDeskNotes, useNoteChange } from '@/services/concierge';

export function DeskNotes({ requestId: id }: { requestId: string }): ReactElement {
  const notes = useDeskNotes(id);
  const form = useForm({ resolver: zodResolver(noteInputSchema), defaultValues: { text: '' } });
  const add = useNoteChange(deskApi.addNote, { inlineErrors: true, onSuccess: () => form.reset() });
  const remove = useNoteChange(deskApi.deleteNote);
  useLeaveGuard(form.formState.isDirty);
  const save = form.handleSubmit((body) => add.mutate({ params: { id }, body }));
  const discard = async (noteId: string): Promise<void> => {
    if (await askToConfirm(deskWords.deleteNotePrompt)) remove.mutate({ params: { id, noteId } });
  };
  return (
    <Panel title={deskWords.notes}>
      <PrivacyNotice message={deskWords.notesDetail} />
      <FormText control={form.control} name="text" label={deskWords.noteField} multiline />
      <Notice tone="error" message={add.error?.message} />
      <ActionButton
        compact
        variant="secondary"
        icon="plus"
        label={deskWords.addNote}
        busy={add.isPending}
        onPress={save}
      />
      <Loaded query={notes} loading={null}>
        {() =>
          notes.items.map(({ id: noteId, text, author, createdAt }) => (
            <Column key={noteId}>
              <Divider />
              <Row align="flex-start">
                <Column gap="xs" grow>
                  <AppText selectable>{text}</AppText>
                  <AppText
                    variant="caption"
                    tone="quiet"
                  >{`${author.displayName} · ${formatUkTime(createdAt)}`}</AppText>
                </Column>
                <IconButton
                  icon="trash-2"
                  label={deskWords.deleteNote(formatUkTime(createdAt))}
                  onPress={() => discard(noteId)}
                />
              </Row>
            </Column>
          ))
        }
      </Loaded>
      {notes.hasNextPage && <TextLink label={deskWords.olderNotes} onPress={notes.loadMore} />}
    </Panel>
  );
}
