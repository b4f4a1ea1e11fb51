import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { getLotSample, getMissingCartonCount } from '../../../domain/cartons/cartonDraw';
import type { Carton, CartonSample } from '../../../domain/cartons/cartonSample';
import {
  formatCartonSelection,
  formatUnitInstruction,
  getCartonUnitCounts,
} from '../../../domain/cartons/cartonUnits';
import type { Inspection } from '../../../domain/inspection/inspection';
import { formatNumber } from '../../../domain/text/numbers';
import { useActions } from '../../../providers/AppStoreProvider';
import { useServices } from '../../../providers/ServicesProvider';
import { CartonGrid } from './CartonGrid';
import { CartonMenu } from './CartonMenu';
import { CartonNotice } from './CartonNotice';

interface CartonCardProps {
  inspection: Inspection;
  sample: CartonSample;
}

export function CartonCard({ inspection, sample }: CartonCardProps): ReactElement {
  const navigation = useNavigation();
  const { setCartonOpened } = useActions();
  const { haptics } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const inspectionId = inspection.id;
  const { cartons, cartonCount } = sample;
  const isDraft = inspection.status === 'draft';
  const lot = getLotSample(inspection);
  const canHoldSample = getMissingCartonCount(sample, lot) === 0 && cartonCount <= lot.lotSize;
  const openedCount = cartons.filter(({ isOpened }) => isOpened).length;
  const selection = formatCartonSelection(cartons.length, cartonCount);
  const progress =
    isDraft && openedCount === 0
      ? 'Tap a carton once it is open'
      : `${formatNumber(openedCount)} opened`;

  const handlers = {
    onToggle({ number, isOpened }: Carton): void {
      haptics.playEffect('selection');
      void setCartonOpened(inspectionId, number, !isOpened);
    },
    onReplace({ number }: Carton): void {
      if (cartons.length === cartonCount) return;
      navigation.navigate('CartonReplacement', { inspectionId, cartonNumber: number });
    },
  };
  const changeAction = {
    label: 'Change',
    accessibilityLabel: 'Change cartons',
    onPress: () => setIsMenuOpen(true),
  };

  return (
    <Card>
      <CardHeader
        title={isDraft ? `Open ${selection}` : `Selected ${selection}`}
        action={isDraft ? changeAction : undefined}
      />
      <CartonNotice inspection={inspection} sample={sample} />
      <CartonGrid
        key={cartonCount}
        cartons={cartons}
        unitCounts={canHoldSample ? getCartonUnitCounts(cartons, lot.sampleSize) : null}
        handlers={isDraft ? handlers : null}
      />
      <AppText variant="caption" tone="secondary">
        {isDraft && canHoldSample
          ? `${formatUnitInstruction(cartons.length, lot)} · ${progress}`
          : progress}
      </AppText>
      <CartonMenu
        inspectionId={inspectionId}
        sample={sample}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}
