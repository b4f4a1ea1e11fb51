import type { Services } from '../../src/services/types';
import type { BrowserServices } from '../browser/browserServices';
import type { PreviewOptions } from '../browser/previewOptions';
import { SCENARIOS } from './scenarios';

const SEEDED_QUERY_KEY = 'seededQuery';

/** A reload stands for the app being killed and relaunched, so it must keep the data. */
function isReloadAfterSeeding(): boolean {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return (
    navigation?.type === 'reload' && sessionStorage.getItem(SEEDED_QUERY_KEY) === location.search
  );
}

/** Seeds the scenario in `options`, if any, and returns the services with its fault applied. */
export async function startScenario(
  { scenario: name, count }: PreviewOptions,
  services: BrowserServices,
): Promise<Services> {
  if (name === undefined) return services;
  const scenario = SCENARIOS[name];
  if (!isReloadAfterSeeding()) {
    sessionStorage.removeItem(SEEDED_QUERY_KEY);
    await services.deleteAllData();
    await scenario.seed?.(services, count);
    sessionStorage.setItem(SEEDED_QUERY_KEY, location.search);
  }
  return { ...services, ...scenario.fault?.(services) };
}
