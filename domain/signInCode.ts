import { SIGN_IN_CODE } from './limits';

const WHOLE_CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE.digitCount}}\\b`);

function extractDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE.digitCount);
}

/**
 * Returns the digits to show when the input changes from `previousCode` to `text`. A pasted code
 * replaces `previousCode`, and so does whatever is typed after a complete one.
 */
export function extractSignInCode(text: string, previousCode: string): string {
  const isAppended = text.length > previousCode.length && text.startsWith(previousCode);
  const addedText = isAppended ? text.slice(previousCode.length) : text;
  const addedDigits = WHOLE_CODE.exec(addedText)?.[0] ?? extractDigits(addedText);
  const isReplacement =
    addedDigits.length === SIGN_IN_CODE.digitCount ||
    previousCode.length === SIGN_IN_CODE.digitCount;
  return isReplacement ? addedDigits : extractDigits(text);
}
