import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { leaseApi } from '#domain/lease/api';
import { MAX_LEASE_BYTES } from '#domain/lease/review';
import { HOUR_MS } from '#domain/time';
import type { Topic } from '../../context';
import { NOW } from '../../platform/database/columns';
import type { FileStore } from '../../platform/files';
import { invalid, notFound } from '../../platform/refusal';
import { withUpload } from '../../platform/upload';
import type { Work } from '../../platform/work';
import { requireStanding } from '../standing';
import { leaseDocuments, leaseReviews } from './tables';

/** PDF readers look this far for the signature. */
const HEADER_BYTES = 1024;

const fileOf = (id: string): string => `${id}-lease.pdf`;

const usedByReview = (which?: SQL): SQL =>
  sql`exists (select from ${leaseReviews} where ${and(eq(leaseReviews.documentId, leaseDocuments.id), which)})`;

export async function deleteDocuments(work: Work, files: FileStore, which: SQL | undefined): Promise<void> {
  const gone = await work.tx.delete(leaseDocuments).where(which).returning({ id: leaseDocuments.id });
  work.afterCommit(() => Promise.all(gone.map(({ id }) => files.remove(fileOf(id)))));
}

export const documentRoutes: Topic = ({ db, write, files, chores, throttle, settings }, route) => {
  const intake = { dataDir: settings.DATA_DIR, maxBytes: MAX_LEASE_BYTES };
  route(leaseApi.upload, async ({ params, query, caller, request }) => {
    await requireStanding(db, params.id, caller.id, { as: ['concierge'], full: true });
    await throttle.spend({ key: `lease:${caller.id}`, max: 60, minutes: 60 });
    return withUpload(request, intake, async (path) => {
      const header = await buffer(createReadStream(path, { end: HEADER_BYTES - 1 }));
      if (!header.includes('%PDF-')) throw invalid('file', "That file isn't a PDF");
      const document = { id: randomUUID(), name: query.name, bytes: (await stat(path)).size };
      await write(({ tx }) =>
        tx.insert(leaseDocuments).values({ ...document, requestId: params.id, uploaderId: caller.id }),
      );
      await files.save(fileOf(document.id), createReadStream(path));
      return document;
    });
  });

  route(leaseApi.download, async ({ params, caller, reply }) => {
    const { standing } = await requireStanding(db, params.id, caller.id, { full: true });
    const readable = and(
      eq(leaseDocuments.id, params.documentId),
      eq(leaseDocuments.requestId, params.id),
      standing === 'concierge' ? undefined : usedByReview(isNotNull(leaseReviews.version)),
    );
    const [document] = await db.select({ bytes: leaseDocuments.bytes }).from(leaseDocuments).where(readable);
    if (!document) throw notFound('that lease');
    const pdf = await files.open(fileOf(params.documentId), 'that lease');
    // A PDF can hold scripts, so it is never shown as a page of this site.
    reply.header('content-disposition', 'attachment; filename="lease.pdf"');
    reply.header('content-length', document.bytes);
    return pdf.createReadStream();
  });

  const abandoned = sql`${leaseDocuments.createdAt} < ${NOW} - interval '7 days' and not ${usedByReview()}`;
  chores.every(HOUR_MS, () => write((work) => deleteDocuments(work, files, abandoned)));
};
