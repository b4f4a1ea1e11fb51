export const SIGNER_ROLES = ['inspector', 'factory'] as const;
export type SignerRole = (typeof SIGNER_ROLES)[number];

export const SIGNER_LABELS = {
  inspector: { title: 'Inspector', name: 'Inspector’s name', signature: 'Inspector’s signature' },
  factory: {
    title: 'Factory',
    name: 'Representative’s name',
    signature: 'Factory’s signature',
  },
};
