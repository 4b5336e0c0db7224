/** Approximates Barlow's advance widths, rounded up, for layout that precedes rendering. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const widthEm =
    0.57 * text.length +
    0.08 * countMatches(/[A-Z]/g) +
    0.27 * countMatches(/[mwW]/g) +
    0.08 * countMatches(/M/g) -
    0.17 * countMatches(/[frt]/g) -
    0.29 * countMatches(/[ijlI .]/g);
  return widthEm * fontSize;
}
