import { getErrorMessage } from './errorMessage';
import { RefusalError, refusalSchema } from './refusal';

describe('getErrorMessage', () => {
  it.each([new Error('FirebaseError: internal'), undefined])('hides the text of %p', (error) => {
    expect(getErrorMessage(error)).toBe(
      'We couldn’t reach Wrenvite. Check your connection and try again.',
    );
  });

  it.each(refusalSchema.shape.reason.options)('has a complete sentence for %s', (reason) => {
    expect(getErrorMessage(new RefusalError({ reason }))).toMatch(/^[A-Z][^{}]+\.$/);
  });

  it.each([
    [1, 'a minute'],
    [59, '59 minutes'],
    [60, 'an hour'],
    [61, '2 hours'],
  ])('states retryAfterMinutes of %d as "%s"', (retryAfterMinutes, expected) => {
    const error = new RefusalError({ reason: 'rateLimited', retryAfterMinutes });

    expect(getErrorMessage(error)).toContain(`try again in ${expected}.`);
  });
});
