const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function isRightToLeftText(text) {
  return (
    RIGHT_TO_LEFT_LETTER.test(text) &&
    RIGHT_TO_LEFT_LETTER.test(LETTER.exec(text)?.[0] ?? '')
  );
}
