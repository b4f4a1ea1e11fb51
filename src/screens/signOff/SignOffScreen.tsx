import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/routes';
import { ReadOnlySignOff } from './ReadOnlySignOff';
import { SignOffForm } from './SignOffForm';

export function SignOffScreen({ route }: RootScreenProps<'SignOff'>): ReactElement {
  return route.params ? <ReadOnlySignOff {...route.params} /> : <SignOffForm />;
}
