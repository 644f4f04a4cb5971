import { and, eq, inArray } from 'drizzle-orm';
import { importApi, type ImportReport } from '#domain/listings/importing';
import type { AppContext, Topic } from '../../context';
import { referenceKeyOf } from '../bulk';
import { properties } from '../tables';
import { withdrawHomes } from '../withdrawing';
import { TEMPLATE } from './columns';
import { withSheet } from './intake';
import { missingHomes } from './missing';
import { paceBeside, type Pace } from './pacing';
import { digestOf, referenceIn } from './rows';
import { saveRows, withKeys, type KeyedRow, type Run } from './saveRows';

/** Past this many errors, only each row's first is reported. */
const FULL_ERRORS = 2000;
const MISSING_NAMED = 20;

/** Splits rows so that no part has a reference twice. A later row then updates an earlier one. */
function withoutRepeats(rows: KeyedRow[]): KeyedRow[][] {
  const parts: KeyedRow[][] = [];
  const seen = new Map<string, number>();
  for (const row of rows) {
    const part = (row.key && seen.get(row.key)) || 0;
    seen.set(row.key, part + 1);
    (parts[part] ??= []).push(row);
  }
  return parts;
}

async function importRows(
  context: AppContext,
  pace: Pace,
  run: Run,
  report: ImportReport,
): Promise<Set<string>> {
  const { agentId, sheet } = run;
  const keyOf = (reference: string): string => reference && referenceKeyOf(agentId, reference);
  const listedKeys = new Set<string>();
  // The first pass only reads, so that unchanged rows cost no validation, no lock and no write.
  const changed: KeyedRow[] = [];
  await pace.inBatches(sheet.rows, async (batch) => {
    const rows = batch.map((row) => ({
      ...row,
      key: keyOf(referenceIn(sheet, row.cells)),
      digest: digestOf(sheet, row.cells),
    }));
    const stored = await context.db
      .select({ digest: properties.importDigest })
      .from(properties)
      .where(withKeys(rows));
    const digests = new Set(stored.map(({ digest }) => digest));
    for (const row of rows) {
      if (digests.has(row.digest) && !listedKeys.has(row.key)) report.unchanged++;
      else changed.push(row);
      listedKeys.add(row.key);
    }
  });
  report.updated = report.unchanged;

  await pace.inBatches(changed, async (batch) => {
    for (const [index, rows] of withoutRepeats(batch).entries()) {
      if (index > 0) await pace.giveWay();
      const { created, updated, rejections } = await context.write((work) =>
        saveRows(context, work, run, rows),
      );
      report.created += created;
      report.updated += updated;
      report.rejected += rejections.length;
      for (const errors of rejections)
        report.errors.push(...errors.slice(0, report.errors.length < FULL_ERRORS ? undefined : 1));
    }
  });
  report.errors.sort((a, b) => a.row - b.row);
  return listedKeys;
}

export const serveImport: Topic = (context, route, app) => {
  const { db, write, throttle } = context;
  const pace = paceBeside(app.server);

  route(importApi.template, ({ reply }) => {
    reply.header('content-disposition', 'attachment; filename="listings-template.csv"');
    return TEMPLATE;
  });

  route(importApi.importFile, async ({ request, query, caller: { id: agentId } }) => {
    await throttle.spend({ key: `import:${agentId}`, max: 120, minutes: 60 });
    const report: ImportReport = {
      ...{ created: 0, updated: 0, unchanged: 0, rejected: 0, unpublished: 0, errors: [] },
      ignoredColumns: [],
      missing: { count: 0, references: [] },
    };
    const listedKeys = await withSheet(request, { dataDir: context.settings.DATA_DIR, pace }, (sheet) => {
      report.ignoredColumns = sheet.ignoredColumns;
      return importRows(context, pace, { agentId, sheet }, report);
    });
    // A file that lists nothing is far more likely a failed export than an agent with no homes.
    if (report.created + report.updated === 0) return report;

    const missing = await missingHomes(db, agentId, listedKeys);
    report.missing = {
      count: missing.length,
      references: missing.slice(0, MISSING_NAMED).map((home) => home.reference),
    };
    await pace.inBatches(query.unpublishMissing ? missing : [], async (batch) => {
      const which = and(
        inArray(
          properties.id,
          batch.map(({ id }) => id),
        ),
        eq(properties.status, 'live'),
      );
      report.unpublished += await write((work) => withdrawHomes(work, which, 'draft'));
    });
    return report;
  });
};
