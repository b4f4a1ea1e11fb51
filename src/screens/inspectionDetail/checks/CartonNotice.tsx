import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { getLotSample, getMissingCartonCount } from '../../../domain/cartons/cartonDraw';
import type { CartonSample } from '../../../domain/cartons/cartonSample';
import type { Inspection } from '../../../domain/inspection/inspection';
import { formatCount, formatNumber } from '../../../domain/text/numbers';
import { useActions } from '../../../providers/AppStoreProvider';

interface CartonNoticeProps {
  inspection: Inspection;
  sample: CartonSample;
}

/** Explains a header edit that the stored cartons no longer fit. */
export function CartonNotice({ inspection, sample }: CartonNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const { drawMissingCartons } = useActions();
  const inspectionId = inspection.id;
  const isDraft = inspection.status === 'draft';
  const lot = getLotSample(inspection);

  if (sample.cartonCount > lot.lotSize) {
    const changeAction = {
      label: 'Change count',
      onPress: () => navigation.navigate('CartonCount', { inspectionId }),
    };
    return (
      <Notice
        title="More cartons than units"
        message={`The lot size changed to ${formatNumber(lot.lotSize)} after this draw.`}
        actions={isDraft ? [changeAction] : []}
      />
    );
  }

  const missingCount = getMissingCartonCount(sample, lot);
  if (missingCount === 0) return null;
  const drawAction = {
    label: `Draw ${formatNumber(missingCount)} more`,
    onPress: () => void drawMissingCartons(inspectionId),
  };
  return (
    <Notice
      title="The plan changed"
      message={`These cartons may not hold ${formatCount(lot.sampleSize, 'unit')}.`}
      actions={isDraft ? [drawAction] : []}
    />
  );
}
