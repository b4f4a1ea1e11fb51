import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';

export function EmptyCartonCard({ inspectionId }: { inspectionId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeader title="Cartons to open" />
      <AppText tone="secondary">
        Let chance choose the cartons, so that nobody can pick the good ones.
      </AppText>
      <Button
        label="Draw cartons"
        icon="shuffle"
        variant="tinted"
        onPress={() => navigation.navigate('CartonCount', { inspectionId })}
      />
    </Card>
  );
}
