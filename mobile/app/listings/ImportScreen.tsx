import type { ReactElement } from 'react';
import { ImportOutcome } from '@/components/listings/ImportOutcome';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { importWords } from '@/constants/listingWords';
import { palette } from '@/constants/palette';
import { useCsvImport } from '@/hooks/listings/useCsvImport';

export function ImportScreen(): ReactElement {
  const { imported, busy, failure, choose, unpublishMissing, downloadTemplate } = useCsvImport();
  return (
    <Screen
      title={importWords.title}
      footer={
        <>
          <Notice tone="error" message={failure} />
          {busy && !imported && <Notice message={importWords.working} />}
          <ActionButton
            icon="upload"
            label={imported ? importWords.another : importWords.choose}
            busy={busy}
            onPress={choose}
          />
        </>
      }
    >
      {imported ? (
        <ImportOutcome
          name={imported.name}
          report={imported.report}
          busy={busy}
          onUnpublish={unpublishMissing}
        />
      ) : (
        <Panel title={importWords.intro} subtitle={importWords.how}>
          {importWords.rules.map((rule) => (
            <Row key={rule} gap="md">
              <Icon name="check" size={18} colour={palette.goldInk} />
              <AppText grow>{rule}</AppText>
            </Row>
          ))}
          <ActionButton
            variant="secondary"
            icon="download"
            label={importWords.template}
            onPress={downloadTemplate}
          />
        </Panel>
      )}
    </Screen>
  );
}
