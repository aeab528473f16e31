/** A schema's transform that changes text, and leaves anything else for the schema to refuse. */
export const ifText = (change: (text: string) => string) => (value: unknown) =>
  typeof value === 'string' ? change(value) : value;
