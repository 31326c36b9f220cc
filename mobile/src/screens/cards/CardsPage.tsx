import { loyaltyCards } from '@porchlight/domain/cards/card';
import { cardsForStore, storeKey } from '@porchlight/domain/cards/stores';
import { counted } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { EmptyView, NoMatches, Skeleton } from '../../components/EmptyView';
import { SearchField } from '../../components/Field';
import { Page } from '../../components/Page';
import { go } from '../../navigation/go';
import { useIsLoading, useRecords } from '../../state/records';
import { useQuery } from '../../state/useQuery';
import { CardGrid } from './CardGrid';
import { CardAtTheTill } from './CardPage';

/** Fewer than this are all in view. */
const SEARCH_FROM = 7;

export function useCardSummary(): string {
  const { length } = useRecords(loyaltyCards);
  return length === 0 ? 'No cards yet' : counted(length, 'card');
}

export function CardsPage(): ReactNode {
  const all = useRecords(loyaltyCards);
  const isLoading = useIsLoading(loyaltyCards);
  const summary = useCardSummary();
  const [query, queryField] = useQuery();
  const hasCards = all.length > 0;
  const add = { label: 'Add card', onPress: () => go('NewCard') };
  const nothingYet = (
    <EmptyView
      icon="card"
      hue="cards"
      title="No cards yet"
      hint="Scan one, and leave the plastic at home."
      action={add}
    />
  );
  return (
    <Page title="Loyalty cards" subtitle={hasCards && summary} add={hasCards && add} isFixed>
      <CardGrid
        cards={query === '' ? all : all.filter(({ store }) => storeKey(store).includes(storeKey(query)))}
        header={
          all.length >= SEARCH_FROM || query !== '' ? <SearchField label="Search cards" {...queryField} /> : undefined
        }
        empty={isLoading ? <Skeleton /> : hasCards ? <NoMatches /> : nothingYet}
      />
    </Page>
  );
}

/** Where Shopping leads. A store's only card is shown at once, ready for the till. */
export function StoreCardsPage({ store = '' }: { store?: string }): ReactNode {
  const cards = cardsForStore(useRecords(loyaltyCards), store);
  const isLoading = useIsLoading(loyaltyCards);
  const [first, second] = cards;
  if (store === '') return <CardsPage />;
  if (first && !second) return <CardAtTheTill card={first} />;
  const add = { label: 'Add card', onPress: () => go('NewCard', { store }) };
  const nothingYet = (
    <EmptyView
      icon="card"
      hue="cards"
      title="No card for this store"
      hint="Add it, and it will be one tap from the list."
      action={add}
    />
  );
  return (
    <Page title="Loyalty cards" subtitle={store} add={first && add} isFixed>
      <CardGrid cards={cards} empty={isLoading ? <Skeleton /> : nothingYet} />
    </Page>
  );
}
