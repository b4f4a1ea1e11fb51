import * as v from 'valibot';

/** `reason` is shown beside the field. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; reason: string };

/** Validates a form's text with `parseText`, and converts it to the parsed value. */
export function createParsedFieldSchema<Value>(
  parseText: (text: string) => ParseResult<Value>,
): v.GenericSchema<string, Value> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseText(dataset.value);
      if (result.ok) return result.value;
      addIssue({ message: result.reason });
      return NEVER;
    }),
  );
}
