import { useState } from 'react';

import type { Inspection } from '../../domain/inspection/inspection';
import {
  createDescriptionIndex,
  type DescriptionIndex,
} from '../../domain/suggestions/descriptionSuggestions';
import { useAppStore } from '../../providers/AppStoreProvider';
import { findInspection, type AppState } from '../../store/appState';

interface DefectContext {
  inspection: Inspection;
  descriptionIndex: DescriptionIndex;
}

function getDefectContext(state: AppState, inspectionId: string): DefectContext {
  const inspection = findInspection(state, inspectionId);
  if (!inspection) throw new Error(`No inspection is loaded for inspectionId=${inspectionId}`);
  return { inspection, descriptionIndex: createDescriptionIndex(inspection, state.inspections) };
}

/** Read once, so that Save neither rebuilds the index nor changes the screen as it slides away. */
export function useDefectContext(inspectionId: string): DefectContext {
  const { state } = useAppStore();
  const [context] = useState(() => getDefectContext(state.getState(), inspectionId));
  return context;
}
