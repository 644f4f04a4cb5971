import { useState, type ReactElement } from 'react';
import type { Commuter, CommuterInput } from '#domain/searches/search';
import { tribesApi } from '#domain/tribes/api';
import { blankCommuter, CommuterFields } from '@/components/searches/CommuterFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { announce } from '@/components/ui/toasts';
import { commuteWords } from '@/constants/tribeWords';
import { useSearch } from '@/services/searches';
import { useTribeChange } from '@/services/tribes';
import { useAccount } from '@/stores/session';

interface Props {
  searchId: string;
  own: Commuter | undefined;
  onClose: () => void;
}

export function CommuteSheet({ searchId: id, own, onClose }: Props): ReactElement {
  const { displayName } = useAccount();
  const search = useSearch(id).data;
  const [draft, setDraft] = useState<CommuterInput>();
  const value = draft ?? own ?? blankCommuter(displayName);
  const save = useTribeChange(tribesApi.saveCommute, {
    inlineErrors: true,
    onSuccess() {
      announce(commuteWords.saved);
      onClose();
    },
  });
  const remove = useTribeChange(tribesApi.removeCommute, { inlineErrors: true, onSuccess: onClose });
  const release = useTribeChange(tribesApi.releaseCommute, { inlineErrors: true, onSuccess: onClose });
  const failure = save.error ?? remove.error ?? release.error;
  const fields = failure?.fields ?? {};

  return (
    <Sheet
      title={commuteWords.title}
      unsaved={draft !== undefined}
      onClose={onClose}
      footer={
        <>
          <Notice tone="error" message={Object.keys(fields).length === 0 ? failure?.message : null} />
          <ActionButton
            label={commuteWords.save}
            busy={save.isPending}
            onPress={() => save.mutate({ params: { id }, body: value })}
          />
        </>
      }
    >
      <CommuterFields
        value={value}
        onChange={setDraft}
        errors={fields}
        city={search && { name: search.city, id: search.placeId, bbox: search.bbox }}
      />
      {own && (
        <Row wrap spread>
          <TextLink
            label={commuteWords.release}
            onPress={() => release.mutate({ params: { id, commuterId: own.id } })}
          />
          <TextLink
            tone="error"
            label={commuteWords.remove}
            onPress={() => remove.mutate({ params: { id } })}
          />
        </Row>
      )}
    </Sheet>
  );
}
