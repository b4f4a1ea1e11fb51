import * as v from 'valibot';

import { createIntegerSchema } from '../../src/domain/schemaFields';
import { SCENARIO_DESCRIPTIONS, type ScenarioName } from '../scenarios/scenarioNames';

const previewOptionsSchema = v.object({
  scenario: v.optional(v.picklist(Object.keys(SCENARIO_DESCRIPTIONS) as ScenarioName[])),
  /** The number of records in a generated scenario. */
  count: v.optional(v.pipe(v.string(), v.toNumber(), createIntegerSchema(1, 10_000))),
  fontScale: v.optional(v.pipe(v.string(), v.toNumber(), v.minValue(0.5), v.maxValue(4)), '1'),
  /** The time at which the app's clock starts. */
  now: v.optional(v.pipe(v.string(), v.isoTimestamp(), v.toDate())),
});
export type PreviewOptions = v.InferOutput<typeof previewOptionsSchema>;

export function parsePreviewOptions(query: string): PreviewOptions {
  const result = v.safeParse(previewOptionsSchema, Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) throw new Error(`Invalid query parameter: ${v.summarize(result.issues)}`);
  return result.output;
}
