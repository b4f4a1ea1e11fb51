import dayjs from 'dayjs';
import { v7 as createId } from 'uuid';

import { createStandardChecks, type Check } from '../../src/domain/checks/check';
import type { Inspection } from '../../src/domain/inspection/inspection';
import type { Signature } from '../../src/domain/signOff/signOff';
import { getCalendarDate } from '../../src/domain/text/dates';
import { buildInspection } from '../../tests/builders/inspectionBuilders';

/** Returns an inspection that took place `dayCount` days before `now`, with a matching id. */
export function buildPastInspection(
  now: Date,
  dayCount: number,
  overrides: Partial<Inspection>,
): Inspection {
  const endTime = dayjs(now).subtract(dayCount, 'day');
  const startTime = endTime.subtract(6, 'hour');
  const id = overrides.id ?? createId({ msecs: startTime.valueOf() });
  return buildInspection({
    id,
    reportNumber: `LM-${endTime.format('YYMMDD')}-${id.slice(-4).toUpperCase()}`,
    inspectionDate: getCalendarDate(endTime.toDate()),
    createdAt: startTime.toISOString(),
    updatedAt: endTime.toISOString(),
    completedAt: overrides.status === 'completed' ? endTime.toISOString() : null,
    ...overrides,
  });
}

/** Returns the standard checks, with `overridesById` applied. */
export function buildChecks(overridesById: Record<string, Partial<Check>>): Check[] {
  return createStandardChecks().map((check) => ({ ...check, ...overridesById[check.id] }));
}

/** Returns a cursive line of `loopCount` loops, the first of them tall, and an underline. */
export function buildSignature(loopCount: number): Signature {
  const pointCount = loopCount * 20;
  const loops = Array.from({ length: pointCount + 1 }, (_, index) => {
    const progress = index / pointCount;
    const angle = progress * loopCount * 2 * Math.PI;
    const height =
      0.12 +
      0.42 * Math.exp(-14 * progress ** 2) +
      0.09 * Math.sin(angle * 0.37 * loopCount ** 0.5);
    const y = 0.7 - 0.08 * progress - (height * (1 - Math.cos(angle))) / 2;
    return { x: 0.1 + 0.68 * progress + 0.045 * Math.sin(angle) + 0.14 * (0.7 - y), y };
  });
  const underline = [
    { x: 0.16, y: 0.84 },
    { x: 0.5, y: 0.77 },
    { x: 0.9, y: 0.74 },
  ];
  return [loops, underline];
}
