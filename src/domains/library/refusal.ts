export type FieldErrors = Partial<Record<string, string>>;

/** A rule's "no", in words for the user. `fields` says which parts of a form are at fault. */
export class Refusal extends Error {
  readonly fields?: FieldErrors;

  constructor(message: string, fields?: FieldErrors) {
    super(message);
    this.fields = fields;
  }
}

export function refuseFieldErrors(fields: FieldErrors): void {
  const first = Object.values(fields).find(Boolean);
  if (first) throw new Refusal(first, fields);
}
