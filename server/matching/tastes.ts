import { and, eq, inArray, isNull, lt, ne, sql } from 'drizzle-orm';
import type { TasteSummary } from '#domain/matching/insights';
import { learnTaste, type Lesson } from '#domain/matching/learning';
import {
  leaningsOf,
  LIKED_STARS,
  MIN_INTERACTIONS,
  traitsOf,
  UNLIKED_STARS,
  type Taste,
} from '#domain/matching/taste';
import { sentenceCase } from '#domain/words';
import type { AppContext } from '../context';
import { properties } from '../listings/tables';
import type { Db } from '../platform/database/types';
import { catalogueOf, factColumns, revisionColumn } from './catalogue';
import { interactions, tastes } from './choiceTables';
import { criteriaOf } from './drafts';
import { sift } from './ranking/sift';
import { lessonFrom, surveyOffer } from './ranking/tallies';
import { searchColumns } from './searches';
import { searches } from './tables';

/** Only this many of the latest likes, and as many hides, are folded: tastes move, and a swipe must stay quick. */
const REMEMBERED = 150;

/** Notes, beside each new like or hide, the home's traits and what else its search had on offer. */
async function noteLessons(context: AppContext, userId: string): Promise<void> {
  const { db, places } = context;
  const fresh = await db
    .select({ id: interactions.id, searchId: sql<string>`${interactions.searchId}`, home: factColumns })
    .from(interactions)
    .innerJoin(properties, eq(properties.id, interactions.propertyId))
    .where(and(eq(interactions.userId, userId), ne(interactions.kind, 'view'), isNull(interactions.lesson)));
  if (fresh.length === 0) return;
  const sources = await db
    .select({ ...searchColumns, revision: revisionColumn })
    .from(searches)
    .where(inArray(searches.id, [...new Set(fresh.map(({ searchId }) => searchId))]));
  const store = await catalogueOf(context).at(sources[0].revision);
  const noted = sources.flatMap((search) => {
    const offer = surveyOffer(sift(store, criteriaOf(places, search)));
    return fresh
      .filter(({ searchId }) => searchId === search.id)
      .map(({ id, home }) => ({ id, lesson: lessonFrom(traitsOf(home), offer) }));
  });
  await db.execute(sql`
    update ${interactions} set lesson = noted.lesson
    from jsonb_to_recordset(${JSON.stringify(noted)}::jsonb) as noted(id uuid, lesson jsonb)
    where ${interactions.id} = noted.id`);
}

interface History extends Record<string, unknown> {
  interactions: number;
  liked: number;
  hidden: number;
  likes: Lesson[];
  hides: Lesson[];
}

/** A home is liked when they shortlisted it or last rated it well, unless they last rated it badly. */
async function readHistory(db: Db, userId: string, lessons: number): Promise<History> {
  const latest = (verdict: 'liked' | 'hidden'): ReturnType<typeof sql> => sql`(
    select coalesce(json_agg(i.lesson order by recent.at, recent.property_id), '[]')
    from (select * from judged where ${sql.raw(verdict)} order by at desc, property_id limit ${lessons}) recent
    join ${interactions} i on i.id = recent.first_id where i.lesson is not null)`;
  const { rows } = await db.execute<History>(sql`
    with homes as (
      select property_id, count(distinct kind) as kinds,
        bool_or(kind = 'shortlist') as shortlisted, bool_or(kind = 'hide') as hidden,
        (array_agg(value order by at desc) filter (where kind = 'rate'))[1] as stars,
        (array_agg(id order by at) filter (where kind <> 'view'))[1] as first_id,
        max(at) filter (where kind <> 'view') as at
      from ${interactions} where user_id = ${userId} group by property_id
    ), judged as (
      select *, coalesce(stars >= ${LIKED_STARS} or (shortlisted and stars > ${UNLIKED_STARS}), shortlisted) as liked
      from homes
    )
    select coalesce(sum(kinds), 0)::int as interactions,
      (count(*) filter (where liked))::int as liked, (count(*) filter (where hidden))::int as hidden,
      ${latest('liked')} as likes, ${latest('hidden')} as hides
    from judged`);
  return rows[0];
}

/** The person's weight vector, folding their interactions again if they have changed. Not for use in a transaction. */
export async function currentTaste(context: AppContext, userId: string): Promise<Taste | null> {
  const { db } = context;
  const [saved] = await db.select().from(tastes).where(eq(tastes.userId, userId));
  if (!saved || saved.folded === saved.changes) return saved?.weights ?? null;
  await noteLessons(context, userId);
  const history = await readHistory(db, userId, REMEMBERED);
  const weights = history.interactions < MIN_INTERACTIONS ? null : learnTaste(history.likes, history.hides);
  await db
    .update(tastes)
    .set({ weights, folded: saved.changes })
    .where(and(eq(tastes.userId, userId), lt(tastes.folded, saved.changes)));
  return weights;
}

export async function summariseTaste(context: AppContext, userId: string): Promise<TasteSummary> {
  const taste = await currentTaste(context, userId);
  const { interactions: count, liked, hidden } = await readHistory(context.db, userId, 0);
  const leanings = taste ? leaningsOf(taste) : [];
  const strongest = Math.max(...leanings.map(({ weight }) => Math.abs(weight)));
  return {
    ...{ learning: taste !== null, interactions: count, liked, hidden },
    needed: Math.max(0, MIN_INTERACTIONS - count),
    traits: leanings.map(({ label, weight }) => ({
      label: sentenceCase(label),
      strength: weight / strongest,
    })),
  };
}
