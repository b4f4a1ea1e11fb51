export const SIGNER_ROLES = ['inspector', 'factory'] as const;
export type SignerRole = (typeof SIGNER_ROLES)[number];

export const SIGNER_TEXT: Record<SignerRole, { title: string; noun: string }> = {
  inspector: { title: 'Inspector', noun: 'Inspector' },
  factory: { title: 'Factory representative', noun: 'Factory' },
};
