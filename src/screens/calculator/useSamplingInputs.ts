import { parseLotSize } from '../../domain/sampling/lotSize';
import type { SamplingInputs } from '../../domain/sampling/samplingPlan';
import { useAppState } from '../../providers/AppStoreProvider';

/** Returns null while the calculator's lot size is empty or refused. */
export function useSamplingInputs(): SamplingInputs | null {
  const { lotSizeText, ...inputs } = useAppState(({ settings }) => settings.calculatorInputs);
  const lotSize = parseLotSize(lotSizeText);
  return lotSize.ok ? { ...inputs, lotSize: lotSize.value } : null;
}
