import { messageOf } from '@/services/api/CallError';
import type { LabelledAction } from './Notice';
import { toast } from './toaster';

interface Options {
  /** Such as Undo. The toast then stays longer. */
  action?: LabelledAction;
  /** A toast replaces an earlier one with the same id. */
  id?: string;
}

export function announce(message: string, { action, id }: Options = {}): void {
  const shown: string | number = toast(message, {
    ...(id && { id }),
    duration: action ? 7000 : 3500,
    action: action && {
      label: action.label,
      onClick: () => {
        toast.dismiss(shown);
        action.onPress();
      },
    },
  });
}

/** For a failure that has no field or notice to sit beside. Takes an error or a sentence. */
export function announceFailure(error: unknown): void {
  toast.error(typeof error === 'string' ? error : messageOf(error), { duration: 5000 });
}
