import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { renderApp } from '../../tests/support/renderApp';

describe('FormScreen', () => {
  it('scrolls to 140 points above the topmost error on Save', async () => {
    const errorTops = [900, 400];
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_ancestor, onSuccess) => onSuccess(0, errorTops.shift(), 0, 0));
    const { press } = await renderApp();
    await press('New inspection');
    await screen.findByLabelText('Title');

    await press('Save');

    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 260, animated: true }),
    );
  });
});
