/** One sprig of the pattern on an envelope's liner, in an 18 × 18 box. */
export const SPRIG_PATH =
  'M9 8Q5 4 9 0q4 4 0 8m0 4Q3 12 2 6q6 0 7 6 1-6 7-6-1 6-7 6m0 5q-6 0-7-5 6 0 7 5 1-5 7-5-1 5-7 5';
