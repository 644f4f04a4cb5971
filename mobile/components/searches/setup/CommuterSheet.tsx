import { type ComponentProps, type ReactElement, useState } from 'react';
import { type CommuterInput, commuterInputSchema } from '#domain/searches/search';
import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { setupWords } from '@/constants/searchWords';
import { fieldErrors } from '@/utils/fieldErrors';
import { type CommuterErrors, CommuterFields } from '../CommuterFields';

interface Props extends Pick<ComponentProps<typeof CommuterFields>, 'city'> {
  title: string;
  start: CommuterInput;
  check: (commuter: CommuterInput) => Promise<CommuterErrors>;
  onKeep: (commuter: CommuterInput) => void;
  onClose: () => void;
}

export function CommuterSheet({ title, start, city, check, onKeep, onClose }: Props): ReactElement {
  const [first] = useState(start);
  const [commuter, setCommuter] = useState(start);
  const [errors, setErrors] = useState<CommuterErrors>({});
  const [busy, setBusy] = useState(false);

  async function keep(): Promise<void> {
    const { data, error } = commuterInputSchema.safeParse(commuter);
    if (error) return setErrors(fieldErrors(error));
    setBusy(true);
    const found = await check(data);
    setBusy(false);
    if (Object.keys(found).length > 0) setErrors(found);
    else onKeep(data);
  }

  const change = (changed: CommuterInput): void => {
    setCommuter(changed);
    setErrors({});
  };

  return (
    <Sheet
      title={title}
      unsaved={commuter !== first}
      onClose={onClose}
      footer={<ActionButton label={setupWords.keepCommute} busy={busy} onPress={keep} />}
    >
      <CommuterFields value={commuter} onChange={change} errors={errors} city={city} />
    </Sheet>
  );
}
