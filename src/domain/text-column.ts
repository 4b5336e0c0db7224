/**
 * Many short rows stored as one string. Hermes has no JIT, so one native `indexOf` over the whole
 * column is several times faster than an interpreted loop that tests each row.
 */
export interface TextColumn {
  text: string;
  /** The offset in `text` just past each row's separator. */
  rowEndOffsets: number[];
}

const ROW_SEPARATOR = '\0';

export function createTextColumn(rows: readonly string[]): TextColumn {
  let offset = 0;
  const rowEndOffsets = rows.map((row) => {
    offset += row.length + ROW_SEPARATOR.length;
    return offset;
  });
  return { text: rows.join(ROW_SEPARATOR), rowEndOffsets };
}

/** The indexes of the rows that contain `substring`, ascending. */
export function findMatchingRows({ text, rowEndOffsets }: TextColumn, substring: string): number[] {
  const rowIndexes: number[] = [];
  let matchOffset = text.indexOf(substring);
  for (let rowIndex = 0; matchOffset !== -1 && rowIndex < rowEndOffsets.length; rowIndex += 1) {
    const rowEndOffset = rowEndOffsets[rowIndex] as number;
    if (matchOffset < rowEndOffset) {
      rowIndexes.push(rowIndex);
      matchOffset = text.indexOf(substring, rowEndOffset);
    }
  }
  return rowIndexes;
}
