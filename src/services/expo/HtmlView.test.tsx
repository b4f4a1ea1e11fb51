import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderHtmlView() {
  render(
    <HtmlView html="<!doctype html><p>Hi</p>" contentWidth={794} accessibilityLabel="Cover" />,
  );
  return jest.mocked(WebView).mock.lastCall![0];
}

describe('HtmlView', () => {
  it('lays the HTML out at contentWidth, with unscaled text and the doctype first', () => {
    expect(renderHtmlView()).toMatchObject({
      source: {
        html: expect.stringMatching(/^<!doctype html><p>Hi<\/p><meta [^>]+"width=794,/),
      },
      contentMode: 'mobile',
      textZoom: 100,
    });
  });

  it('turns off JavaScript, scrolling and link detection', () => {
    expect(renderHtmlView()).toMatchObject({
      javaScriptEnabled: false,
      scrollEnabled: false,
      dataDetectorTypes: ['none'],
    });
  });

  it.each([
    [true, 'about:blank'],
    [false, 'https://example.com/'],
    [false, 'file:///photos/a.jpg'],
  ])('returns %p when asked to load %s', (expectedResult, url) => {
    const { originWhitelist, onShouldStartLoadWithRequest } = renderHtmlView();

    expect(originWhitelist).toEqual(['*']);
    expect(onShouldStartLoadWithRequest!({ url } as never)).toBe(expectedResult);
  });

  it('is one labelled image that takes no touches', () => {
    renderHtmlView();

    expect(screen.getByRole('img', { name: 'Cover' })).toHaveStyle({ pointerEvents: 'none' });
  });
});
