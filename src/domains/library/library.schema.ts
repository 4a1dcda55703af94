import * as v from 'valibot';

const authored = {
  id: v.string(),
  isSeed: v.boolean(),
  createdAt: v.string(),
  updatedAt: v.string(),
};

const jobState = {
  values: v.record(v.string(), v.string()),
  /** Ids of the scripts copied or shared in this job. */
  ticks: v.optional(v.array(v.string())),
  touchedAt: v.optional(v.string()),
};

const wholeNumber = v.pipe(v.number(), v.integer());

export const platformSchema = v.object({ ...authored, name: v.string() });

export const inputSchema = v.object({
  ...authored,
  placeholder: v.string(),
  defaultValue: v.nullable(v.string()),
  choices: v.optional(v.array(v.string())),
});

export const scriptSchema = v.object({ ...authored, buttonTitle: v.string(), content: v.string() });

export const workflowItemSchema = v.object({
  id: v.string(),
  platformId: v.string(),
  kind: v.picklist(['section', 'input', 'script']),
  refId: v.nullable(v.string()),
  sectionTitle: v.nullable(v.string()),
  position: wholeNumber,
});

export const jobSchema = v.object({ id: v.string(), ...jobState });

/** The current job's state sits on the session itself, and the other open jobs beside it. */
export const sessionSchema = v.object({
  platformId: v.string(),
  showScripts: v.boolean(),
  ...jobState,
  jobId: v.optional(v.string()),
  jobPosition: v.optional(wholeNumber),
  otherJobs: v.optional(v.array(jobSchema)),
});

export const metaSchema = v.object({
  schemaVersion: wholeNumber,
  seededAt: v.nullable(v.string()),
  activePlatformId: v.nullable(v.string()),
});
