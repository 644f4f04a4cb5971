import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { HomeDetail } from '#domain/listings/api';
import { REPORT_REASONS, reportInputSchema, reportsApi } from '#domain/listings/reports';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormChoice, FormText } from '@/components/ui/FormFields';
import { Notice, PrivacyNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextLink } from '@/components/ui/TextLink';
import { announce } from '@/components/ui/toasts';
import { scamWords } from '@/constants/listingWords';
import { useSubmit } from '@/hooks/useSubmit';
import { call, requireOnline } from '@/services/api';
import { useAccount } from '@/stores/session';

const REASONS = REPORT_REASONS.map((value) => ({ value, label: scamWords.reasons[value] }));

export function ReportListingLink({ home }: { home: HomeDetail }): ReactNode {
  const me = useAccount();
  const [open, setOpen] = useState(false);
  if (home.agentId === me.id || home.privateSearchId) return null;
  return (
    <>
      <TextLink
        centred
        icon="flag"
        label={scamWords.report}
        onPress={() => requireOnline() && setOpen(true)}
      />
      {open && <ReportSheet id={home.id} onClose={() => setOpen(false)} />}
    </>
  );
}

function ReportSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(reportInputSchema), defaultValues: { note: '' } });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await call(reportsApi.report, { params: { id }, body });
    onClose();
    announce(scamWords.sent);
  });
  return (
    <Sheet
      title={scamWords.report}
      unsaved={!!form.formState.dirtyFields.note}
      onClose={onClose}
      footer={<ActionButton label={scamWords.send} busy={busy} onPress={submit} />}
    >
      <FormChoice control={form.control} name="reason" label={scamWords.what} options={REASONS} />
      <FormText control={form.control} name="note" label={scamWords.note} multiline />
      <PrivacyNotice message={scamWords.privacy} />
      <Notice tone="error" message={failure} />
    </Sheet>
  );
}
