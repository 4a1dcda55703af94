import type { Library } from './library.types';

export const SCHEMA_VERSION = 1;

export const EMPTY_LIBRARY: Library = {
  platforms: [],
  inputs: [],
  scripts: [],
  workflowItems: [],
  session: [],
  meta: { schemaVersion: SCHEMA_VERSION, seededAt: null, activePlatformId: null },
};
