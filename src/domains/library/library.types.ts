import type { InferOutput } from 'valibot';
import type * as schemas from './library.schema';

export type Platform = InferOutput<typeof schemas.platformSchema>;
export type InputField = InferOutput<typeof schemas.inputSchema>;
export type Script = InferOutput<typeof schemas.scriptSchema>;
export type WorkflowItem = InferOutput<typeof schemas.workflowItemSchema>;
export type Job = InferOutput<typeof schemas.jobSchema>;
export type Session = InferOutput<typeof schemas.sessionSchema>;
export type AppMeta = InferOutput<typeof schemas.metaSchema>;

/** Everything that the app stores. Each property is one stored document. */
export interface Library {
  platforms: Platform[];
  inputs: InputField[];
  scripts: Script[];
  workflowItems: WorkflowItem[];
  session: Session[];
  meta: AppMeta;
}

/** Keeps the identity of each document that it leaves alone, and throws a Refusal to say no. */
export type Edit = (library: Library) => Library;
