import { asc, eq } from 'drizzle-orm';
import type { Match } from '#domain/matching/match';
import type { Commuter, CommuterInput } from '#domain/searches/search';
import { commuters } from '../matching/tables';
import type { Db } from '../platform/database/types';

export const commutersOf = (db: Db, searchId: string): Promise<Commuter[]> =>
  db.select().from(commuters).where(eq(commuters.searchId, searchId)).orderBy(asc(commuters.position));
export const placeCommuter = (
  _p: unknown,
  _s: unknown,
  input: CommuterInput,
  _f: string,
): Omit<Commuter, 'id' | 'userId'> => ({ destLat: 0, destLon: 0, approximate: false, ...input });
export const explainHomes = async (..._: unknown[]): Promise<Map<string, Match>> => new Map();
export const recordRating = async (..._: unknown[]): Promise<void> => undefined;
export const recordShortlisting = recordRating;
export const undoShortlisting = recordRating;
