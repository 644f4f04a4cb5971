import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import { idSchema } from '#domain/fields';
import { screenLinks } from '#domain/links';
import { listingsApi, publicPagePath } from '#domain/listings/api';
import { homeLabel, type Home } from '#domain/listings/home';
import { formatPounds } from '#domain/money';
import { formatDay, ukDay } from '#domain/time';
import { countOf } from '#domain/words';
import type { Topic } from '../context';
import type { Db } from '../platform/database/types';
import { homeColumns } from './homeShape';
import { properties } from './tables';

const SITE = 'Rental Search';

class Markup {
  constructor(readonly text: string) {}
}
type Insert = string | Markup | Markup[] | false;

function escaped(insert: Insert): string {
  if (typeof insert === 'string') return insert.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return insert
    ? [insert]
        .flat()
        .map(({ text }) => text)
        .join('')
    : '';
}

/** Everything put into it shows as text, unless it came from `markup` itself. */
const markup = (parts: TemplateStringsArray, ...inserts: Insert[]): Markup =>
  new Markup(String.raw({ raw: parts }, ...inserts.map(escaped)));

const STYLE = markup`
body { margin: 0; background: #f8f9fa; color: #1a2b4c; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
header { background: #0e2538; color: #d4af37; padding: 16px 20px; font-weight: 600; text-align: center }
main { max-width: 720px; margin: auto; padding: 20px }
.photos { display: flex; gap: 8px; overflow-x: auto; scroll-snap-type: x mandatory; border-radius: 16px }
.photos img { flex: 1 0 88%; min-width: 0; aspect-ratio: 3/2; object-fit: cover; border-radius: 16px; scroll-snap-align: start }
section { background: #fff; border-radius: 16px; padding: 20px; margin: 16px 0; box-shadow: 0 2px 8px #0e253814 }
h1 { font-size: 1.5rem; line-height: 1.25; margin: 0 } h2 { font-size: 1.125rem; margin: 0 0 8px }
p { margin: 8px 0 0; white-space: pre-line } .rent { font-size: 1.25rem; font-weight: 700 } .gone { color: #b01030; font-weight: 700 }
ul { display: flex; flex-wrap: wrap; gap: 8px; list-style: none; padding: 0; margin: 12px 0 0 }
li { background: #f1f3f5; border-radius: 8px; padding: 4px 12px }
a { display: block; margin-top: 20px; padding: 14px; border-radius: 12px; text-align: center; text-decoration: none;
  font-weight: 700; color: #0e2538; background: linear-gradient(90deg, #f0d878, #d4af37) }`;

const page = (title: string, tags: Record<string, string>, body: Markup): string =>
  markup`<!doctype html>
<html lang="en-GB"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
${Object.entries(tags).map(([name, content]) => markup`<meta ${name.startsWith('og:') ? 'property' : 'name'}="${name}" content="${content}">`)}
<style>${STYLE}</style></head>
<body><header>${SITE}</header><main>${body}</main></body></html>`.text;

const chips = (texts: string[]): Markup => markup`<ul>${texts.map((text) => markup`<li>${text}</li>`)}</ul>`;

function homePage(home: Home, origin: string): string {
  const heading = `${homeLabel(home)}, ${home.district}`;
  const rent = `${formatPounds(home.rentPcm)} a month`;
  const title = `${heading} · ${home.status === 'let' ? 'No longer available' : rent}`;
  const facts = [
    countOf(home.bathrooms, 'bathroom'),
    home.furnished ? 'Furnished' : 'Unfurnished',
    `${formatPounds(home.deposit)} deposit`,
    ...(home.status === 'let'
      ? []
      : [`Available ${home.availableFrom <= ukDay() ? 'now' : `from ${formatDay(home.availableFrom)}`}`]),
    ...(home.sample ? ['Sample home'] : []),
  ];
  const summary = [...home.description.replace(/\s+/g, ' ')].slice(0, 200).join('') || facts.join(', ');
  const cover = home.photos.at(0)?.url;
  const tags = {
    description: summary,
    'og:type': 'website',
    'og:site_name': SITE,
    'og:title': title,
    'og:description': summary,
    'og:url': origin + publicPagePath(home.id),
    ...(cover && { 'og:image': cover.startsWith('/') ? origin + cover : cover }),
    'twitter:card': 'summary_large_image',
  };
  const photos = home.photos.map(
    ({ url }, index) =>
      markup`<img src="${url}" alt="Photo ${`${index + 1} of ${home.photos.length}`}" loading="${index > 1 ? 'lazy' : 'eager'}">`,
  );
  return page(
    title,
    tags,
    markup`<div class="photos" role="group" aria-label="Photos" tabindex="0">${photos}</div>
<section><h1>${heading}</h1><p class="rent">${rent}</p>
${home.status === 'let' && markup`<p class="gone">No longer available</p>`}${chips(facts)}
<a href="/app/${screenLinks.home(home.id)}">Open in the app</a></section>
${home.description !== '' && markup`<section><h2>About this home</h2><p>${home.description}</p></section>`}
${home.features.length > 0 && markup`<section><h2>Features</h2>${chips(home.features)}</section>`}`,
  );
}

const GONE = page(
  'No longer available',
  { robots: 'noindex' },
  markup`<section><h1>This home is no longer available</h1><a href="/app/">Find another</a></section>`,
);

async function sharedHome(db: Db, id: string): Promise<Home | undefined> {
  if (!idSchema.safeParse(id).success) return undefined;
  const { privateSearchId, publishedAt, status } = properties;
  const [home] = await db
    .select(homeColumns)
    .from(properties)
    .where(
      and(
        eq(properties.id, id),
        isNull(privateSearchId),
        isNotNull(publishedAt),
        inArray(status, ['live', 'let']),
      ),
    );
  return home;
}

/** It reads only the public shape of a home, so it can't show an address or anything of a tribe. */
export const servePublicPage: Topic = ({ db, originOf }, route) => {
  route(listingsApi.publicPage, async ({ params, request, reply }) => {
    const home = await sharedHome(db, params.id);
    reply.code(home ? 200 : 404);
    return home ? homePage(home, originOf(request)) : GONE;
  });
};
