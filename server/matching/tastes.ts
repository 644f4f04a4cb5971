import { hash } from 'node:crypto';
import { and, eq, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { TasteSummary } from '#domain/matching/insights';
import { learnTaste, type Lesson, type OnOffer } from '#domain/matching/learning';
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
import { subquery } from '../platform/database/columns';
import { statement, type Given } from '../platform/database/statement';
import { lazyByKey, lazyByObject } from '../platform/remember';
import { catalogueOf, factColumns, revisionColumn } from './catalogue';
import { interactions, tastes } from './choiceTables';
import { criteriaOf } from './drafts';
import { sift } from './ranking/sift';
import { lessonFrom, surveyOffer } from './ranking/tallies';
import { searchColumns } from './searches';
import { searches } from './tables';

/** Only this many of the latest likes, and as many hides, are folded: tastes move, and a swipe must stay quick. */
const REMEMBERED = 150;

/** A tribe's likes and hides come in runs, between which its offer seldom changes. */
const offersIn = lazyByObject(() => lazyByKey<OnOffer>(5000));

interface Whose {
  userId: string;
}

/** A person's taste, on a row for each like or hide that has no lesson yet, or on one row when there is none. */
const findUnfolded = statement((db, given: Given<Whose>) =>
  db
    .select({
      saved: tastes,
      id: interactions.id,
      home: factColumns,
      search: searchColumns,
      revision: revisionColumn,
    })
    .from(tastes)
    .leftJoin(
      interactions,
      and(
        eq(interactions.userId, tastes.userId),
        sql`${interactions.kind} <> 'view'`,
        isNull(interactions.lesson),
      ),
    )
    .leftJoin(properties, eq(properties.id, interactions.propertyId))
    .leftJoin(searches, eq(searches.id, interactions.searchId))
    .where(eq(tastes.userId, given('userId'))),
);

const saveLesson = statement((db, given: Given<{ id: string; json: string }>) =>
  db
    .update(interactions)
    .set({ lesson: sql`${given('json')}::text::jsonb` })
    .where(eq(interactions.id, given('id'))),
);

/** A home is liked when they shortlisted it or last rated it well, unless they last rated it badly. */
const readHistory = statement((db, given: Given<Whose & { lessons: number }>) => {
  const latest = (verdict: SQL): SQL<Lesson[]> =>
    subquery(sql`select coalesce(json_agg(lesson order by at, property_id) filter (where lesson is not null), '[]')
      from (
        select at, property_id, (select lesson from ${interactions} where id = first_id)
        from judged where ${verdict} order by at desc, property_id limit ${given('lessons')}
      ) recent`);
  const judged = db.$with('judged', {}).as(sql`
    select *, coalesce(stars >= ${LIKED_STARS} or (shortlisted and stars > ${UNLIKED_STARS}), shortlisted) as liked
    from (
      select property_id, count(distinct kind) as kinds,
        bool_or(kind = 'shortlist') as shortlisted, bool_or(kind = 'hide') as hidden,
        (array_agg(value order by at desc) filter (where kind = 'rate'))[1] as stars,
        (array_agg(id order by at) filter (where kind <> 'view'))[1] as first_id,
        max(at) filter (where kind <> 'view') as at
      from ${interactions} where user_id = ${given('userId')} group by property_id
    ) homes`);
  return db
    .with(judged)
    .select({
      interactions: sql<number>`coalesce(sum(kinds), 0)::int`,
      liked: sql<number>`(count(*) filter (where liked))::int`,
      hidden: sql<number>`(count(*) filter (where hidden))::int`,
      likes: latest(sql`liked`),
      hides: latest(sql`hidden`),
    })
    .from(sql`judged`);
});

const saveTaste = statement((db, given: Given<Whose & { json: string | null; changes: number }>) =>
  db
    .update(tastes)
    .set({ weights: sql`${given('json')}::text::jsonb`, folded: given('changes') })
    .where(and(eq(tastes.userId, given('userId')), lt(tastes.folded, given('changes')))),
);

/** The person's weight vector, folding their interactions again if they have changed. Not for use in a transaction. */
export async function currentTaste({ db, places }: AppContext, userId: string): Promise<Taste | null> {
  const rows = await findUnfolded(db, { userId });
  const saved = rows.at(0)?.saved;
  if (!saved || saved.folded === saved.changes) return saved?.weights ?? null;
  // A lesson is the home's traits, and what else its search had on offer.
  for (const { id, home, search, revision } of rows) {
    if (!id || !home || !search) continue;
    const store = await catalogueOf(db).at(revision);
    const criteria = criteriaOf(places, search);
    const key = hash('sha1', JSON.stringify([revision, criteria]));
    const offer = offersIn(store)(key, () => surveyOffer(sift(store, criteria)));
    await saveLesson(db, { id, json: JSON.stringify(lessonFrom(traitsOf(home), offer)) });
  }
  const [history] = await readHistory(db, { userId, lessons: REMEMBERED });
  const weights = history.interactions < MIN_INTERACTIONS ? null : learnTaste(history.likes, history.hides);
  await saveTaste(db, { userId, json: weights && JSON.stringify(weights), changes: saved.changes });
  return weights;
}

export async function summariseTaste(context: AppContext, userId: string): Promise<TasteSummary> {
  const taste = await currentTaste(context, userId);
  const [{ interactions: count, liked, hidden }] = await readHistory(context.db, { userId, lessons: 0 });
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
