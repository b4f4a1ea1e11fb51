import { v7 as createId } from 'uuid';
import * as v from 'valibot';

import { buildFullInspection } from '../../../tests/store/backupHarness';
import { createCheck } from '../checks/check';
import { inspectionSchema } from '../inspection/inspection';
import { UUID_PATTERN } from '../schemaFields';
import { createRestoredCopy } from './restoredCopy';

const UUIDS = new RegExp(UUID_PATTERN, 'g');

const base = buildFullInspection();
const original = { ...base, checks: [...base.checks, createCheck(createId(), 'Drop test')] };

/** Replaces each id with its index in the order of first use, which keeps the references between rows. */
function normalizeIds(inspection) {
  const text = JSON.stringify({ ...inspection, reportNumber: '', restoredFrom: null });
  const ids = [...new Set(text.match(UUIDS))];
  return { ids, text: text.replace(UUIDS, (id) => String(ids.indexOf(id))) };
}

it('shares no id with the original', () => {
  const { ids } = normalizeIds(createRestoredCopy(original));

  expect(ids.filter((id) => normalizeIds(original).ids.includes(id))).toEqual([]);
});

it('keeps the content and the references between rows', () => {
  const copy = createRestoredCopy(original);

  expect(v.is(inspectionSchema, copy)).toBe(true);
  expect(normalizeIds(copy).text).toBe(normalizeIds(original).text);
});

it('takes its report number from its new id', () => {
  const { reportNumber, id } = createRestoredCopy(original);

  expect(reportNumber.slice(-4)).toBe(id.slice(-4).toUpperCase());
});
