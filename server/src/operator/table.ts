type Cell = string | number | null;

/** Plain aligned columns, one line a row, so that the output can be piped to grep. */
export function textTable(
  heading: string[],
  rows: Cell[][],
  whenEmpty: string,
): string {
  if (rows.length === 0) return whenEmpty;
  const lines = [heading, ...rows].map(row =>
    row.map(cell => String(cell ?? '').replace(/\s+/g, ' ')),
  );
  const widths = heading.map((_, column) =>
    lines.reduce(
      (widest, line) => Math.max(widest, line[column]?.length ?? 0),
      0,
    ),
  );
  return lines
    .map(line =>
      line
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

/** One labelled fact a line. Null ones are left out. */
export function factList(facts: Record<string, Cell>): string {
  const [first = [], ...rest] = Object.entries(facts)
    .filter(([, value]) => value !== null)
    .map(([label, value]) => [label, String(value)]);
  return textTable(first, rest, first.join('  '));
}
