import { useState } from 'react';
import type { ConciergeTerms } from '#domain/concierge/api';
import type { Loadable } from '@/components/ui/States';
import { useConciergeTerms, type NamedCity } from '@/services/concierge';
import { useCurrentSearch } from '@/services/searches';

export interface ConciergeCity {
  /** The city of the current search, or the one that the seeker named. */
  place: NamedCity | undefined;
  /** Undefined data while the searches or the terms load. */
  terms: Loadable<ConciergeTerms>;
  /** Why the city that they named could not be used. */
  error: string | undefined;
  name: (place: NamedCity) => void;
  /** Undefined when the city comes from a search. */
  forget: (() => void) | undefined;
}

export function useConciergeCity(): ConciergeCity {
  const { search, searches } = useCurrentSearch();
  const [named, setNamed] = useState<NamedCity>();
  const place = search ? { city: search.city, placeId: search.placeId } : named;
  const general = useConciergeTerms();
  const local = useConciergeTerms(place);
  const stillAsking = !search && !local.data;
  const known = searches.data && (search || searches.items.length === 0);
  return {
    place,
    terms: {
      data: known ? (stillAsking ? general : local).data : undefined,
      error: searches.error ?? local.error,
      refetch: () => Promise.all([searches.refetch(), local.refetch()]),
    },
    error: stillAsking ? local.error?.message : undefined,
    name: setNamed,
    forget: search ? undefined : () => setNamed(undefined),
  };
}
