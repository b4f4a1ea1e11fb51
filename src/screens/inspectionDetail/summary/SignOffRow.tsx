import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { SignOff } from '../../../domain/signOff/signOff';

const STATUS_TEXTS = ['Nobody signed', 'One party signed', 'Both parties signed'];

interface SignOffRowProps {
  inspectionId: string;
  signOff: SignOff;
}

export function SignOffRow({ inspectionId, signOff }: SignOffRowProps): ReactElement {
  const navigation = useNavigation();
  const signers = [signOff.inspector, signOff.factory];
  const signatureCount = signers.filter(({ signature }) => signature.length > 0).length;
  return (
    <Card isFlush>
      <ListRow
        icon="pencil"
        title="Sign-off"
        trailing={STATUS_TEXTS[signatureCount]}
        onPress={() => navigation.navigate('SignOff', { inspectionId })}
      />
    </Card>
  );
}
