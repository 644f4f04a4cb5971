import { useState, type ReactElement } from 'react';
import { MAX_COMMENT_LENGTH, type TribeComment } from '#domain/tribes/rating';
import { ActionButton } from '@/components/ui/ActionButton';
import { askToConfirm } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { commentWords } from '@/constants/shortlistWords';
import { useDeleteComment, useEditComment } from '@/services/shortlist';

export function EditCommentSheet({
  comment,
  onClose,
}: {
  comment: TribeComment;
  onClose: () => void;
}): ReactElement {
  const [text, setText] = useState(comment.text);
  const params = { id: comment.id };
  const options = { inlineErrors: true, onSuccess: onClose };
  const edit = useEditComment(options);
  const remove = useDeleteComment(options);
  return (
    <Sheet
      title={commentWords.edit}
      unsaved={text !== comment.text}
      onClose={onClose}
      footer={
        <ActionButton
          label={commentWords.save}
          busy={edit.isPending}
          onPress={() => edit.mutate({ params, body: { text } })}
        />
      }
    >
      <TextField
        multiline
        label={commentWords.editField}
        value={text}
        onChangeText={setText}
        countTo={MAX_COMMENT_LENGTH}
        error={(edit.error ?? remove.error)?.message}
      />
      <TextLink
        centred
        tone="error"
        icon="trash-2"
        label={commentWords.remove}
        onPress={async () => (await askToConfirm(commentWords.removePrompt)) && remove.mutate({ params })}
      />
    </Sheet>
  );
}
