import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Field } from '../../components/Field';
import { ReadOnlyScreen } from '../../components/ReadOnlyScreen';
import { formatTimestamp } from '../../domain/text/dates';
import { useInspection } from '../../providers/AppStoreProvider';
import { SIGNATURE_PREVIEW_HEIGHT, SignatureDrawing } from './SignatureDrawing';
import { SIGNER_ROLES, SIGNER_LABELS } from './signerRoles';

export function ReadOnlySignOff({ inspectionId }: { inspectionId: string }): ReactElement | null {
  const signOff = useInspection(inspectionId)?.signOff;
  if (!signOff) return null;
  return (
    <ReadOnlyScreen title="Sign-off" subtitle={formatTimestamp(signOff.signedAt)}>
      {SIGNER_ROLES.map((role) => {
        const { name, signature } = signOff[role];
        return (
          <Card key={role}>
            <CardHeader title={SIGNER_LABELS[role].title} />
            {name !== '' && <AppText variant="input">{name}</AppText>}
            {signature.length === 0 ? (
              <AppText tone="secondary">Not signed</AppText>
            ) : (
              <View accessible role="img" aria-label={SIGNER_LABELS[role].signature}>
                <SignatureDrawing signature={signature} height={SIGNATURE_PREVIEW_HEIGHT} />
              </View>
            )}
            {role === 'factory' && signOff.factoryComment !== '' && (
              <Field label="Factory comment">
                <AppText variant="input">{signOff.factoryComment}</AppText>
              </Field>
            )}
          </Card>
        );
      })}
    </ReadOnlyScreen>
  );
}
