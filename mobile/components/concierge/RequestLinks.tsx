import type { ReactElement, ReactNode } from 'react';
import type { ConciergeRequest } from '#domain/concierge/request';
import { useStack } from '@/app/navigation/actions';
import { Initials } from '@/components/ui/Initials';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { journeyWords } from '@/constants/conciergeJourneyWords';
import type { JourneyLinks } from '@/hooks/concierge/useJourneyLinks';

export function MessagesRow({ request }: { request: ConciergeRequest }): ReactElement {
  const stack = useStack();
  const { id, unread, standing, client, concierge } = request;
  const other = (standing === 'concierge' ? client : concierge)?.displayName;
  return (
    <ListRow
      title={journeyWords.messages}
      subtitle={other && journeyWords.messagesWith(other)}
      aria-label={
        unread > 0 ? `${journeyWords.messages}, ${journeyWords.unread(unread)}` : journeyWords.messages
      }
      icon="message-circle"
      leading={other ? <Initials name={other} /> : undefined}
      trailing={unread > 0 && <Tag tone="solid" label={journeyWords.unread(unread)} />}
      onPress={() => stack.navigate('Thread', { requestId: id })}
    />
  );
}

const ROWS = {
  proposal: { icon: 'heart', title: journeyWords.shortlist },
  viewing: { icon: 'calendar', title: journeyWords.viewings },
  offer: { icon: 'tag', title: journeyWords.offers },
  review: { icon: 'file-text', title: journeyWords.lease },
  move_in: { icon: 'check-square', title: journeyWords.moveIn },
} as const;

interface Props {
  request: ConciergeRequest;
  links: JourneyLinks;
  steps: (keyof typeof ROWS)[];
}

/** A row for each of `steps` that can be opened. */
export function StepRows({ request: { progress }, links, steps }: Props): ReactNode {
  return steps.map(
    (step) =>
      links[step] && (
        <ListRow
          key={step}
          {...ROWS[step]}
          aria-label={ROWS[step].title}
          subtitle={step === 'move_in' ? journeyWords.ticked(progress.tasksDone, progress.tasks) : undefined}
          onPress={links[step]}
          divided
        />
      ),
  );
}
