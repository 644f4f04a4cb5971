import { type ReactElement, useState } from 'react';
import type { HomeStatus } from '#domain/listings/home';
import type { Listing } from '#domain/listings/listing';
import { useStack } from '@/app/navigation/actions';
import { HomeRow } from '@/components/homes/HomeRow';
import { ListingSheet } from '@/components/listings/ListingSheet';
import { ListingStatus } from '@/components/listings/ListingStatus';
import { ActivityBell } from '@/components/notifications/ActivityBell';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Captioned } from '@/components/ui/Captioned';
import { ChoiceChips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { importWords, listingStatusWords, stockWords } from '@/constants/listingWords';
import { useSettled } from '@/hooks/useSettled';
import { useHasDeleted, useStock } from '@/services/listings/stock';
import { useAccount } from '@/stores/session';

const STATUS_CHOICES = [
  { value: undefined, label: stockWords.all },
  ...Object.entries(listingStatusWords).map(([value, label]) => ({ value: value as HomeStatus, label })),
];

export function StockScreen(): ReactElement {
  const stack = useStack();
  const me = useAccount();
  const [status, setStatus] = useState<HomeStatus>();
  const [typed, setTyped] = useState('');
  const [managing, setManaging] = useState<Listing>();
  const stock = useStock(status, useSettled(typed.trim()));
  const add = (): void => stack.navigate('ListingEditor');
  const toImport = (): void => stack.navigate('ImportListings');
  const hasNone = !status && !typed && !stock.isPlaceholderData && stock.items.length === 0;
  const hasDeleted = useHasDeleted(hasNone && stock.isSuccess);

  function showAll(): void {
    setStatus(undefined);
    setTyped('');
  }

  const card = (listing: Listing): ReactElement => (
    <Panel>
      <HomeRow home={listing} onPress={() => stack.navigate('ListingEditor', { propertyId: listing.id })} />
      <Row>
        <Captioned caption={[listing.postcode, listing.reference].filter(Boolean).join(' · ')}>
          <AppText variant="label">{listing.address}</AppText>
        </Captioned>
        <ListingStatus {...listing} />
        <IconButton
          icon="more-horizontal"
          variant="soft"
          label={stockWords.manage(listing.address)}
          onPress={() => setManaging(listing)}
        />
      </Row>
    </Panel>
  );

  return (
    <Screen
      title={stockWords.title}
      subtitle={me.displayName}
      body="fill"
      actions={
        <>
          <IconButton icon="upload" variant="onNavy" label={importWords.title} onPress={toImport} />
          <ActivityBell />
        </>
      }
      footer={!hasNone && <ActionButton icon="plus" label={stockWords.add} onPress={add} />}
    >
      <PagedList
        query={stock}
        keyOf={({ id }) => id}
        renderItem={card}
        header={
          !hasNone && (
            <Column>
              <TextField
                hideLabel
                icon="search"
                label={stockWords.find}
                placeholder={stockWords.findHint}
                maxLength={100}
                value={typed}
                onChangeText={setTyped}
              />
              <ChoiceChips
                hideLabel
                label={stockWords.show}
                options={STATUS_CHOICES}
                value={status}
                onChange={setStatus}
              />
            </Column>
          )
        }
        empty={
          hasNone ? (
            <EmptyState
              icon="home"
              title={stockWords.first}
              message={stockWords.firstAdvice}
              action={{ label: stockWords.add, onPress: add }}
            >
              <TextLink centred label={importWords.intro} onPress={toImport} />
              {hasDeleted && (
                <TextLink centred label={stockWords.showDeleted} onPress={() => setStatus('removed')} />
              )}
            </EmptyState>
          ) : (
            <EmptyState icon="search" title={stockWords.noneFound} message={stockWords.noneFoundAdvice}>
              <TextLink centred label={stockWords.showAll} onPress={showAll} />
            </EmptyState>
          )
        }
      />
      {managing && <ListingSheet listing={managing} onClose={() => setManaging(undefined)} />}
    </Screen>
  );
}
