import type { ReactElement } from 'react';
import type { ViewingStatus } from '#domain/viewings/viewing';
import type { IconName } from '@/components/ui/Icon';
import { Tag, type TagTone } from '@/components/ui/Tag';
import { viewingStatusWords } from '@/constants/viewingWords';

const LOOKS: Record<ViewingStatus, { tone: TagTone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'clock' },
  confirmed: { tone: 'good', icon: 'check' },
  declined: { tone: 'error', icon: 'x' },
  cancelled: { tone: 'neutral', icon: 'slash' },
  done: { tone: 'info', icon: 'check-circle' },
};

export const ViewingStatusTag = ({ status }: { status: ViewingStatus }): ReactElement => (
  <Tag {...LOOKS[status]} label={viewingStatusWords[status]} />
);
