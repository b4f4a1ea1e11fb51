import { html } from './html';

describe('html', () => {
  it('escapes markup characters in a string value', () => {
    expect(html`${`<b a="1" b='2'>&`}`.markup).toBe('&lt;b a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;');
  });

  it('escapes a nested template only once', () => {
    expect(html`${html`<b>${'A & B'}</b>`}`.markup).toBe('<b>A &amp; B</b>');
  });

  it('escapes and joins the items of an array', () => {
    expect(html`${['<', [html`<br />`, 1]]}`.markup).toBe('&lt;<br />1');
  });

  it('prints zero but neither null nor false', () => {
    expect(html`${null}${0}${false}`.markup).toBe('0');
  });
});
