import * as v from 'valibot';

import { relativePointSchema } from '../geometry';
import { timestampSchema } from '../schemaFields';

/** The SVG view box of a signature, on screen and in the report. */
export const SIGNATURE_SIZE = { width: 600, height: 300 };

/** A list of strokes, each a list of points. Empty if the party did not sign. */
export const signatureSchema = v.array(v.array(relativePointSchema));
export type Signature = v.InferOutput<typeof signatureSchema>;

export const signerSchema = v.object({ name: v.string(), signature: signatureSchema });
export type Signer = v.InferOutput<typeof signerSchema>;

export const signOffSchema = v.object({
  inspector: signerSchema,
  factory: signerSchema,
  factoryComment: v.string(),
  signedAt: timestampSchema,
});
export type SignOff = v.InferOutput<typeof signOffSchema>;

/** Returns SVG path data in `SIGNATURE_SIZE` coordinates. With round caps, one point is a dot. */
export function getSignaturePath(signature: Signature): string {
  return signature
    .map((stroke) => {
      const points = stroke.map(
        ({ x, y }) =>
          `${(x * SIGNATURE_SIZE.width).toFixed(1)} ${(y * SIGNATURE_SIZE.height).toFixed(1)}`,
      );
      return `M${points.join(' L')} l0.1 0`;
    })
    .join(' ');
}
