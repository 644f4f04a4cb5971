import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormText } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { announce } from '@/components/ui/toasts';
import { useSubmit } from '@/hooks/useSubmit';

interface Props {
  words: { title: string; subtitle: string; label: string; audience: string; send: string; sent: string };
  schema: z.ZodString;
  initial?: string | null;
  onSend: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Takes a question or an answer, and says who will read it. */
export function WritingSheet({ words, schema, initial, onSend, onClose }: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initial ?? '' },
  });
  const { submit, busy, failure } = useSubmit(form, async ({ text }) => {
    await onSend(text);
    onClose();
    announce(words.sent);
  });
  return (
    <Sheet
      title={words.title}
      subtitle={words.subtitle}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={<ActionButton label={words.send} busy={busy} onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="text"
        label={words.label}
        multiline
        countTo={schema.maxLength ?? undefined}
      />
      <Notice tone="neutral" icon="globe" message={words.audience} />
      <Notice tone="error" message={failure} />
    </Sheet>
  );
}
