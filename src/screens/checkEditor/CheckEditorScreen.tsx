import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/routes';
import { CheckForm } from './CheckForm';
import { ReadOnlyCheck } from './ReadOnlyCheck';

export function CheckEditorScreen({ route }: RootScreenProps<'CheckEditor'>): ReactElement {
  return route.params ? <ReadOnlyCheck {...route.params} /> : <CheckForm />;
}
