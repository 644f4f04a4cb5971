import { eq } from 'drizzle-orm';
import { screenLinks } from '#domain/links';
import { homeLabel } from '#domain/listings/home';
import type { ViewingReportInput } from '#domain/viewings/viewing';
import { setPhotos } from '../listings/photos/attach';
import { recordActivity } from '../notifications/record';
import type { FileStore } from '../platform/files';
import type { Work } from '../platform/work';
import { postToThreads, signalViewing } from './announce';
import { finishViewing, type Held } from './answers';
import { viewingReports } from './tables';

/** Posts the concierge's report, or replaces it. Reporting on a viewing also marks it done. */
export async function postReport(
  work: Work,
  files: FileStore,
  held: Held,
  { text, photoIds }: ViewingReportInput,
): Promise<void> {
  const { viewing, home, actor } = held;
  const { id, searchId } = viewing;
  await finishViewing(work, held);
  const isEdit = (await work.tx.$count(viewingReports, eq(viewingReports.viewingId, id))) > 0;
  const written = { text, authorId: actor.id };
  await work.tx
    .insert(viewingReports)
    .values({ ...written, viewingId: id })
    .onConflictDoUpdate({ target: viewingReports.viewingId, set: written });
  await setPhotos(work, files, { ownerType: 'report', ownerId: id, searchId }, actor.id, photoIds);
  signalViewing(work, held);
  if (isEdit) return;
  const link = screenLinks.viewings(searchId);
  await postToThreads(work, searchId, {
    kind: 'viewing',
    refId: id,
    link,
    title: 'Viewing report',
    propertyId: home.id,
    actorId: actor.id,
  });
  await recordActivity(work, {
    kind: 'viewing',
    text: `${actor.displayName} posted a viewing report: ${homeLabel(home)}`,
    link,
    actorId: actor.id,
    searchId,
  });
}
