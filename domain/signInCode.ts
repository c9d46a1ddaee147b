import { SIGN_IN_CODE } from './limits';

const WHOLE_CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE.digitCount}}\\b`);

/**
 * Returns the digits to show when the input changes from `previousCode` to `text`. Whatever is
 * typed or pasted after a complete code replaces it.
 */
export function extractSignInCode(text: string, previousCode: string): string {
  const isAppended = text.length > previousCode.length && text.startsWith(previousCode);
  const addedText = isAppended ? text.slice(previousCode.length) : text;
  const digits = (previousCode.length === SIGN_IN_CODE.digitCount ? addedText : text).replace(
    /\D/g,
    '',
  );
  return WHOLE_CODE.exec(addedText)?.[0] ?? digits.slice(0, SIGN_IN_CODE.digitCount);
}
