import type { ReactElement } from 'react';
import type { Tribe } from '#domain/tribes/tribe';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { palette } from '@/constants/palette';
import { tribeWords } from '@/constants/tribeWords';

export function WhoSees({ tribe }: { tribe: Tribe }): ReactElement {
  return (
    <Row>
      <Icon name="lock" size={14} colour={palette.quiet} />
      <AppText variant="caption" tone="quiet" grow>
        {tribeWords.whoSees(tribe)}
      </AppText>
    </Row>
  );
}

export function ArchivedNotice({ tribe }: { tribe: Tribe }): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="archive"
      message={tribe.status === 'archived' ? tribeWords.archived : null}
    />
  );
}
