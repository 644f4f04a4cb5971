import { type ReactElement, useState } from 'react';
import type { ImportReport } from '#domain/listings/importing';
import { grouped } from '#domain/words';
import { ActionButton } from '@/components/ui/ActionButton';
import { FactRow, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Column } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { importWords } from '@/constants/listingWords';

const ERRORS_AT_ONCE = 25;

interface Props {
  name: string;
  report: ImportReport;
  busy: boolean;
  onUnpublish: () => unknown;
}

export function ImportOutcome({ name, report, busy, onUnpublish }: Props): ReactElement {
  const [shown, setShown] = useState(ERRORS_AT_ONCE);
  const { created, updated, unchanged, rejected, errors, missing, unpublished, ignoredColumns } = report;
  const counts = { added: created, changed: updated - unchanged, unchanged, rejected };
  return (
    <>
      <Panel title={name}>
        {(Object.keys(counts) as (keyof typeof counts)[]).map((kind) => (
          <FactRow key={kind} label={importWords[kind]} value={grouped(counts[kind])} />
        ))}
        {ignoredColumns.length > 0 && <Notice tone="neutral" message={importWords.ignored(ignoredColumns)} />}
        {unpublished > 0 && <Notice tone="good" message={importWords.unpublished(unpublished)} />}
      </Panel>
      {missing.count > 0 && (
        <Panel
          variant="highlight"
          title={importWords.missing(missing.count)}
          subtitle={importWords.missingAdvice(missing.references, missing.count)}
        >
          <ActionButton
            variant="navy"
            label={importWords.unpublish(missing.count)}
            busy={busy}
            onPress={onUnpublish}
          />
        </Panel>
      )}
      {errors.length > 0 && (
        <Panel title={importWords.errors} subtitle={importWords.errorsAdvice}>
          <Column gap="none">
            {errors.slice(0, shown).map((error) => (
              <ListRow
                key={importWords.where(error)}
                divided
                title={importWords.where(error)}
                subtitle={error.message}
              />
            ))}
          </Column>
          {errors.length > shown && (
            <TextLink
              label={importWords.moreErrors(errors.length - shown)}
              onPress={() => setShown(shown + ERRORS_AT_ONCE)}
            />
          )}
        </Panel>
      )}
    </>
  );
}
