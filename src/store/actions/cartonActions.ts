import { drawCartons, drawMissingCartons, getLotSample } from '../../domain/cartons/cartonDraw';
import { replaceCarton, setCartonOpened } from '../../domain/cartons/cartonEdits';
import type { CartonSample } from '../../domain/cartons/cartonSample';
import type { Inspection } from '../../domain/inspection/inspection';
import type { ChangeResult } from '../records';
import type { StoreContext } from '../storeContext';

export interface CartonActions {
  /** Keeps the stored numbers if `cartonCount` is unchanged. */
  drawCartons(inspectionId: string, cartonCount: number): Promise<ChangeResult>;
  /** Adds the cartons that the sample needs after a header edit. */
  drawMissingCartons(inspectionId: string): Promise<ChangeResult>;
  setCartonOpened(inspectionId: string, number: number, isOpened: boolean): Promise<ChangeResult>;
  replaceCarton(inspectionId: string, oldNumber: number, newNumber: number): Promise<ChangeResult>;
  removeCartons(inspectionId: string): Promise<ChangeResult>;
}

export function createCartonActions({ records }: StoreContext): CartonActions {
  function changeSample(
    inspectionId: string,
    edit: (sample: CartonSample, inspection: Inspection) => CartonSample | null,
  ): Promise<ChangeResult> {
    return records.changeDraft(inspectionId, (inspection) => ({
      ...inspection,
      cartonSample: inspection.cartonSample && edit(inspection.cartonSample, inspection),
    }));
  }

  return {
    drawCartons: (inspectionId, cartonCount) =>
      records.changeDraft(inspectionId, (inspection) => {
        if (inspection.cartonSample?.cartonCount === cartonCount) return inspection;
        const cartonSample = drawCartons(cartonCount, getLotSample(inspection), Math.random);
        return { ...inspection, cartonSample };
      }),
    drawMissingCartons: (inspectionId) =>
      changeSample(inspectionId, (sample, inspection) =>
        drawMissingCartons(sample, getLotSample(inspection), Math.random),
      ),
    setCartonOpened: (inspectionId, number, isOpened) =>
      changeSample(inspectionId, (sample) => setCartonOpened(sample, number, isOpened)),
    replaceCarton: (inspectionId, oldNumber, newNumber) =>
      changeSample(inspectionId, (sample) => replaceCarton(sample, oldNumber, newNumber)),
    removeCartons: (inspectionId) => changeSample(inspectionId, () => null),
  };
}
