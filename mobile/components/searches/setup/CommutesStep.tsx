import { type ReactElement, useState } from 'react';
import { type CommuterInput, type Search, SEARCH_LIMITS } from '#domain/searches/search';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Initials } from '@/components/ui/Initials';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Stack';
import { firstName, searchWords, setupWords } from '@/constants/searchWords';
import type { SearchSetup } from '@/hooks/useSearchSetup';
import { useAccount } from '@/stores/session';
import { blankCommuter } from '../CommuterFields';
import { CommuterSheet } from './CommuterSheet';

export function CommutesStep({ setup, saved }: { setup: SearchSetup; saved?: Search }): ReactElement {
  const { form, values, preview } = setup;
  const { commuters } = values;
  const me = useAccount();
  const [editing, setEditing] = useState<number>();
  const errors = form.formState.errors.commuters;

  const replaceWith = (changed: CommuterInput[]): void => {
    form.setValue('commuters', changed, { shouldDirty: true });
    form.clearErrors('commuters');
    setEditing(undefined);
  };
  const belongsToAnother = ({ id }: CommuterInput): boolean =>
    !!saved?.commuters.some((one) => one.id === id && one.userId && one.userId !== me.id);

  return (
    <>
      {commuters.map((commuter, index) => (
        <Panel key={index} variant="rows">
          <ListRow
            leading={<Initials name={commuter.label} />}
            title={commuter.label}
            subtitle={
              searchWords.journey(commuter) +
              (belongsToAnother(commuter) ? `. ${setupWords.theirs(commuter.label)}` : '')
            }
            trailing={
              !belongsToAnother(commuter) && (
                <Row gap="none">
                  <IconButton
                    icon="edit-2"
                    label={setupWords.editCommuteOf(commuter.label)}
                    onPress={() => setEditing(index)}
                  />
                  <IconButton
                    icon="trash-2"
                    label={setupWords.removeCommuteOf(commuter.label)}
                    onPress={() => replaceWith(commuters.filter((other) => other !== commuter))}
                  />
                </Row>
              )
            }
          />
          <FieldError message={(errors?.[index]?.destAddress ?? errors?.[index]?.destLat)?.message} />
        </Panel>
      ))}
      <FieldError message={errors?.message} />
      {commuters.length < SEARCH_LIMITS.commuters ? (
        <ActionButton
          variant={commuters.length === 0 ? 'navy' : 'secondary'}
          icon="plus"
          label={setupWords.addCommute}
          onPress={() => setEditing(commuters.length)}
        />
      ) : (
        <AppText variant="small" tone="quiet" centred>
          {setupWords.commutesFull}
        </AppText>
      )}
      {commuters.length === 0 && (
        <AppText variant="small" tone="quiet" centred>
          {setupWords.commutesOptional}
        </AppText>
      )}
      {editing !== undefined && (
        <CommuterSheet
          title={commuters[editing] ? setupWords.editCommute : setupWords.addCommute}
          start={commuters[editing] ?? blankCommuter(editing === 0 ? firstName(me.displayName) : '')}
          city={{ name: values.city, id: values.placeId, bbox: preview?.bbox }}
          check={setup.checkCommuter}
          onKeep={(kept) =>
            replaceWith([...commuters.slice(0, editing), kept, ...commuters.slice(editing + 1)])
          }
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
