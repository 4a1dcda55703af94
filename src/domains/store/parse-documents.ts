import * as v from 'valibot';
import { EMPTY_LIBRARY, SCHEMA_VERSION } from '../library/empty-library';
import * as schemas from '../library/library.schema';
import type { AppMeta, Library } from '../library/library.types';
import type { DocumentName } from './documents';

export type RawDocuments = Map<DocumentName, string>;

interface ParsedDocuments {
  /** Every healthy record, also those of a damaged document. */
  library: Library;
  damaged: RawDocuments;
}

const newerMetaSchema = v.object({ schemaVersion: v.pipe(v.number(), v.gtValue(SCHEMA_VERSION)) });

function parseJson(raw: string): unknown {
  try {
    return JSON.parse(raw);
  } catch {
    return undefined;
  }
}

export function isFromNewerRelease(documents: RawDocuments): boolean {
  return v.is(newerMetaSchema, parseJson(documents.get('meta') ?? ''));
}

export function parseDocuments(documents: RawDocuments): ParsedDocuments {
  const damaged: RawDocuments = new Map();

  function parseRecords<T>(name: DocumentName, schema: v.GenericSchema<T>, key: keyof T): T[] {
    const raw = documents.get(name);
    if (raw === undefined) return [];
    const parsed = parseJson(raw);
    const seen = new Set<unknown>();
    const healthy = (Array.isArray(parsed) ? parsed : []).filter((record): record is T => {
      if (!v.is(schema, record) || seen.has(record[key])) return false;
      seen.add(record[key]);
      return true;
    });
    if (!Array.isArray(parsed) || healthy.length < parsed.length) damaged.set(name, raw);
    return healthy;
  }

  function parseMeta(): AppMeta {
    const raw = documents.get('meta');
    const parsed = parseJson(raw ?? '');
    if (v.is(schemas.metaSchema, parsed)) return parsed;
    if (raw !== undefined) damaged.set('meta', raw);
    return EMPTY_LIBRARY.meta;
  }

  const library: Library = {
    platforms: parseRecords('platforms', schemas.platformSchema, 'id'),
    inputs: parseRecords('inputs', schemas.inputSchema, 'id'),
    scripts: parseRecords('scripts', schemas.scriptSchema, 'id'),
    workflowItems: parseRecords('workflowItems', schemas.workflowItemSchema, 'id'),
    session: parseRecords('session', schemas.sessionSchema, 'platformId'),
    meta: parseMeta(),
  };
  return { library, damaged };
}
