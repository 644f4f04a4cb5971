import { extname } from 'node:path';
import { importCodePoint, isCodePointFile } from './codePoint';
import { importFacilitiesCsv } from './facilitiesCsv';
import { importGeonames, isGeonamesFile } from './geonames';
import { importOsm } from './osm/importOsm';
import { BadFile, type Imported, type ImportJob } from './source';
import { withZip } from './zip';

/** A zip is known by what it holds, so it may have any name. */
export function importFile(job: ImportJob): Promise<Imported> {
  const extension = extname(job.path).toLowerCase();
  if (extension === '.csv') return importFacilitiesCsv(job);
  if (extension === '.pbf') return importOsm(job);
  return withZip(job.path, (entries) => {
    const geonames = entries.find(isGeonamesFile);
    if (geonames) return importGeonames(geonames, job);
    const postcodes = entries.filter(isCodePointFile);
    if (postcodes.length > 0) return importCodePoint(postcodes, job);
    throw new BadFile("it is neither Code-Point Open in CSV form nor GeoNames' GB.zip");
  });
}
