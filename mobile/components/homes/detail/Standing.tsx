import type { ReactElement } from 'react';
import type { HomeDetail } from '#domain/listings/api';
import { Notice } from '@/components/ui/Notice';
import { detailWords } from '@/constants/detailWords';
import { hiddenWords } from '@/constants/resultWords';

/** Anything out of the ordinary about a home: taken, private, hidden or outside the search. */
export function Standing({
  home,
  onRestore,
}: {
  home: HomeDetail;
  onRestore?: () => void;
}): ReactElement | null {
  const { yours, status, match } = home;
  if (yours)
    return <Notice tone="good" icon="key" title={detailWords.yours} message={detailWords.yoursMessage} />;
  if (status !== 'live')
    return <Notice tone="warning" title={detailWords.gone} message={detailWords.goneMessage} />;
  if (home.privateSearchId) return <Notice tone="gold" icon="lock" message={detailWords.private} />;
  if (match?.hidden)
    return (
      <Notice
        tone="neutral"
        icon="eye-off"
        message={detailWords.hidden}
        action={onRestore && { label: hiddenWords.restore, onPress: onRestore }}
      />
    );
  return <Notice tone="warning" title={detailWords.leftOut} message={match?.leftOutBecause.join('. ')} />;
}
