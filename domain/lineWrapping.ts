import type { Segment } from './lineBreaking';

export interface Line {
  segments: Segment[];
  widthEm: number;
}

/** Returns the fewest lines of at most `maxWidthEm` that hold `paragraph`. */
export function countLines(paragraph: Segment[], maxWidthEm: number): number {
  let lineCount = 0;
  let lineStartEm = -Infinity;
  for (const segment of paragraph) {
    if (segment.endEm - lineStartEm > maxWidthEm) {
      lineCount += 1;
      lineStartEm = segment.startEm;
    }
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

  const startEm = paragraph[0]?.startEm ?? 0;
  const meanWidthEm = unwrappedLine.widthEm / lineCount;
  const bestBreak = paragraph
    .map(({ endEm }, index) => ({ index: index + 1, widthEm: endEm - startEm }))
    .filter(({ widthEm }) => widthEm <= maxWidthEm)
    .sort((a, b) => Math.abs(a.widthEm - meanWidthEm) - Math.abs(b.widthEm - meanWidthEm))
    .find(({ index }) => countLines(paragraph.slice(index), maxWidthEm) < lineCount);
  const breakIndex = bestBreak?.index ?? 1;
  return [
    createLine(paragraph.slice(0, breakIndex)),
    ...wrapParagraph(paragraph.slice(breakIndex), maxWidthEm),
  ];
}
