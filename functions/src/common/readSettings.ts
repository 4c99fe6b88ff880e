import * as z from 'zod';

interface Parameter {
  name: string;
  value(): string;
}

/** Validates the values of `parameters`, keyed by name. The error names each invalid one. */
export function readSettings<Settings>(
  parameters: Parameter[],
  schema: z.ZodType<Settings>,
): Settings {
  const values = parameters.map((parameter) => [parameter.name, parameter.value()]);
  const result = schema.safeParse(Object.fromEntries(values));
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
