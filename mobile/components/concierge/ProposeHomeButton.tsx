import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { proposalReasonSchema } from '#domain/concierge/desk';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormText } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { announce } from '@/components/ui/toasts';
import { deskWords } from '@/constants/conciergeJourneyWords';
import { requireOnline, showFailure } from '@/services/api';
import { useShortlistStanding } from '@/services/concierge';
import { useAddToShortlist } from '@/services/shortlist';

interface Props {
  searchId: string;
  propertyId: string;
  /** For a card in a list, where it is not the screen's main action. */
  compact?: boolean;
}

function ProposalSheet({ searchId, propertyId, onClose }: Props & { onClose: () => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(proposalReasonSchema), defaultValues: { reason: '' } });
  const propose = useAddToShortlist({
    inlineErrors: true,
    onSuccess() {
      announce(deskWords.proposed);
      onClose();
    },
  });
  const send = form.handleSubmit(({ reason }) =>
    propose.mutate(
      { body: { searchId, propertyId, reason } },
      { onError: (error) => showFailure(form, error) },
    ),
  );
  return (
    <Sheet
      title={deskWords.proposeTitle}
      subtitle={deskWords.proposeDetail}
      onClose={onClose}
      unsaved={form.formState.isDirty}
      footer={
        <ActionButton label={deskWords.sendProposal} icon="send" busy={propose.isPending} onPress={send} />
      }
    >
      <FormText
        control={form.control}
        name="reason"
        label={deskWords.reason}
        placeholder={deskWords.reasonPlaceholder}
        multiline
        autoFocus
      />
      <Notice tone="error" message={form.formState.errors.root?.message} />
    </Sheet>
  );
}

/** A concierge's way onto a client's shortlist. */
export function ProposeHomeButton({ searchId, propertyId, compact }: Props): ReactElement {
  const [proposing, setProposing] = useState(false);
  const listed = useShortlistStanding(searchId, propertyId);
  return (
    <>
      <ActionButton
        grow={!compact}
        compact={compact}
        variant={listed ? 'secondary' : compact ? 'navy' : 'gold'}
        icon={listed ? (listed.ruledOutAt ? 'x' : 'check') : 'send'}
        label={listed ? (listed.ruledOutAt ? deskWords.ruledOut : deskWords.listed) : deskWords.propose}
        disabled={Boolean(listed)}
        onPress={() => setProposing(requireOnline())}
      />
      {proposing && (
        <ProposalSheet searchId={searchId} propertyId={propertyId} onClose={() => setProposing(false)} />
      )}
    </>
  );
}
