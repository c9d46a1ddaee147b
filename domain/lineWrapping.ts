import type { Segment } from './lineBreaking';

export interface Line {
  segments: Segment[];
  widthEm: number;
}

/** Returns the index after the longest line from `startIndex`. A line has at least one segment. */
function findLineEnd(paragraph: Segment[], startIndex: number, maxWidthEm: number): number {
  const maxEndEm = (paragraph[startIndex]?.startEm ?? 0) + maxWidthEm;
  let low = startIndex + 1;
  let high = paragraph.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((paragraph[middle]?.endEm ?? Infinity) <= maxEndEm) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the fewest lines of at most `maxWidthEm` that hold `paragraph` from `startIndex` on. */
export function countLines(paragraph: Segment[], maxWidthEm: number, startIndex = 0): number {
  let lineCount = 0;
  let index = startIndex;
  while (index < paragraph.length) {
    index = findLineEnd(paragraph, index, maxWidthEm);
    lineCount += 1;
  }
  return lineCount;
}

export function createLine(segments: Segment[]): Line {
  return { segments, widthEm: (segments.at(-1)?.endEm ?? 0) - (segments[0]?.startEm ?? 0) };
}

/** Wraps `paragraph` into the fewest lines, and makes their widths as equal as its words allow. */
export function wrapParagraph(paragraph: Segment[], maxWidthEm: number): Line[] {
  const lineCount = countLines(paragraph, maxWidthEm);
  const unwrappedLine = createLine(paragraph);
  if (lineCount <= 1) return [unwrappedLine];

  const meanWidthEm = unwrappedLine.widthEm / lineCount;
  const getDeviation = (endIndex: number): number =>
    Math.abs(createLine(paragraph.slice(0, endIndex)).widthEm - meanWidthEm);
  const isTooShort = (endIndex: number): boolean =>
    countLines(paragraph, maxWidthEm, endIndex) >= lineCount ||
    getDeviation(endIndex + 1) <= getDeviation(endIndex);

  const maxEndIndex = findLineEnd(paragraph, 0, maxWidthEm);
  let endIndex = findLineEnd(paragraph, 0, Math.min(meanWidthEm, maxWidthEm));
  while (endIndex < maxEndIndex && isTooShort(endIndex)) endIndex += 1;
  return [
    createLine(paragraph.slice(0, endIndex)),
    ...wrapParagraph(paragraph.slice(endIndex), maxWidthEm),
  ];
}
