import { kitWords } from '@/constants/kitWords';
import { messageOf } from '@/services/api/CallError';
import { ActionButton } from './ActionButton';
import { IconButton } from './IconButton';
import type { LabelledAction } from './Notice';
import { Row } from './Stack';
import { toast } from './toaster';

interface Options {
  /** Such as Undo. The toast then stays longer, and has a button to dismiss it. */
  action?: LabelledAction;
  /** A toast replaces an earlier one with the same id. */
  id?: string;
}

export function announce(message: string, { action, id }: Options = {}): void {
  const shown: string | number = toast(message, {
    ...(id && { id }),
    duration: action ? 7000 : 3500,
    action: action && (
      <Row gap="none">
        <ActionButton
          compact
          variant="navy"
          label={action.label}
          onPress={() => {
            toast.dismiss(shown);
            action.onPress();
          }}
        />
        <IconButton icon="x" label={kitWords.dismiss} onPress={() => toast.dismiss(shown)} />
      </Row>
    ),
  });
}

/** For a failure that has no field or notice to sit beside. Takes an error or a sentence. */
export function announceFailure(error: unknown): void {
  toast.error(typeof error === 'string' ? error : messageOf(error), { duration: 5000 });
}
