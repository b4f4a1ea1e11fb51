import { createElement, type ReactElement } from 'react';

import type { DatePickerProps, HtmlViewProps } from '../../src/services/types';

// Host elements need no React Native import, so that the fakes also load in plain Node tests.

/** Drive it with `fireEvent(screen.getByTestId('date-picker'), 'select', '2027-01-12')`. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return createElement('DatePicker', { ...props, testID: 'date-picker' });
}

/** Read it with `screen.getByTestId('html-view').props.html`. */
export function FakeHtmlView(props: HtmlViewProps): ReactElement {
  return createElement('HtmlView', { ...props, testID: 'html-view' });
}
