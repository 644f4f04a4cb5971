import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { hiringApi } from '#domain/concierge/api';
import {
  briefSchema,
  EMPTY_BRIEF,
  isOpen,
  READINESS,
  type Brief,
  type ConciergeRequest,
} from '#domain/concierge/request';
import { formatDay } from '#domain/time';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { TextLink } from '@/components/ui/TextLink';
import { announce } from '@/components/ui/toasts';
import { briefWords, hireWords, readinessWords } from '@/constants/conciergeWords';
import { requireOnline, showFailure } from '@/services/api';
import { keepRequest, useRequestChange } from '@/services/concierge';
import { BriefFields } from './BriefFields';
import { StackedFact } from './StackedFact';

const editSchema = z.object({ brief: briefSchema });

function BriefSheet({ request, onClose }: { request: ConciergeRequest; onClose: () => void }): ReactElement {
  const form = useForm({
    resolver: zodResolver(editSchema),
    defaultValues: { brief: request.brief ?? EMPTY_BRIEF },
  });
  const edit = useRequestChange(hiringApi.edit, {
    inlineErrors: true,
    onSuccess(saved) {
      keepRequest(saved);
      announce(briefWords.saved);
      onClose();
    },
  });
  const save = form.handleSubmit((body) =>
    edit.mutate({ params: { id: request.id }, body }, { onError: (error) => showFailure(form, error) }),
  );
  return (
    <Sheet
      title={hireWords.briefTitle}
      onClose={onClose}
      unsaved={form.formState.isDirty}
      footer={
        <>
          <Notice tone="error" message={form.formState.errors.root?.message} />
          <ActionButton label={briefWords.save} busy={edit.isPending} onPress={save} />
        </>
      }
    >
      <BriefFields control={form.control} />
    </Sheet>
  );
}

function BriefFacts({ brief }: { brief: Brief }): ReactElement {
  const facts = [
    [
      briefWords.dates,
      briefWords.between(
        brief.moveFrom && formatDay(brief.moveFrom),
        brief.moveBy && formatDay(brief.moveBy),
      ),
    ],
    [briefWords.household, brief.household],
    [briefWords.pets, brief.pets],
    [briefWords.mustHaves, brief.mustHaves],
  ].filter(([, value]) => value);
  return (
    <>
      {facts.map(([label, value]) => (
        <StackedFact key={label} label={label} value={value} />
      ))}
      <Row wrap>
        {READINESS.map((item) => {
          const ticked = brief.ready.includes(item);
          return (
            <Tag
              key={item}
              label={briefWords.has(readinessWords[item].label, ticked)}
              tone={ticked ? 'good' : 'neutral'}
              icon={ticked ? 'check' : 'minus'}
            />
          );
        })}
      </Row>
    </>
  );
}

export function BriefPanel({ request }: { request: ConciergeRequest }): ReactElement {
  const [editing, setEditing] = useState(false);
  const canEdit = request.standing === 'client' && isOpen(request.status);
  return (
    <Panel
      title={briefWords.title}
      action={canEdit && <TextLink label={briefWords.edit} onPress={() => setEditing(requireOnline())} />}
    >
      {request.brief ? (
        <BriefFacts brief={request.brief} />
      ) : (
        <AppText tone="quiet">{briefWords.none}</AppText>
      )}
      {editing && <BriefSheet request={request} onClose={() => setEditing(false)} />}
    </Panel>
  );
}
