import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Touchable } from '../../components/Touchable';
import type { SignOffValues } from '../../domain/signOff/signOffForm';
import { SIGNATURE_PREVIEW_HEIGHT, SignatureDrawing } from './SignatureDrawing';
import { SignaturePad } from './SignaturePad';
import { SIGNER_LABELS, type SignerRole } from './signerRoles';

interface SignatureFieldProps {
  control: Control<SignOffValues>;
  role: SignerRole;
}

export function SignatureField({ control, role }: SignatureFieldProps): ReactElement {
  const { field } = useController({ control, name: `${role}.signature` });
  const [isPadOpen, setIsPadOpen] = useState(false);
  const label = SIGNER_LABELS[role].signature;
  const openPad = (): void => setIsPadOpen(true);
  return (
    <>
      {field.value.length === 0 ? (
        <Button
          label={`Sign as ${role}`}
          icon="pencil"
          variant="tinted"
          size="main"
          onPress={openPad}
        />
      ) : (
        <Field label={label} hint="Tap it to change it.">
          <Touchable aria-label={label} onPress={openPad}>
            <SignatureDrawing signature={field.value} height={SIGNATURE_PREVIEW_HEIGHT} />
          </Touchable>
        </Field>
      )}
      {isPadOpen && (
        <SignaturePad
          title={label}
          signature={field.value}
          onChange={field.onChange}
          onClose={() => setIsPadOpen(false)}
        />
      )}
    </>
  );
}
