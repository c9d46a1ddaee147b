import { parse } from 'node-html-parser';
import { renderSignInCodeEmail } from './signInCodeEmail';

describe('renderSignInCodeEmail', () => {
  it('has the unbroken code and its lifetime in both parts', async () => {
    const { text, html } = await renderSignInCodeEmail('004217');

    const expected = expect.stringMatching(/004217.*for 10 minutes/s);
    expect([text, parse(html!).querySelector('body')!.text]).toEqual([expected, expected]);
  });
});
