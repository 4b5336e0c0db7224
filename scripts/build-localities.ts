import { writeFileAtomically } from './atomic-file';
import { createLocalityTable } from './dataset/locality-table';
import { readCsvSheet } from './dataset/workbook';

const OUTPUT_PATH = 'assets/data/localities.json';

async function main(): Promise<void> {
  const [csvPath] = process.argv.slice(2);
  if (!csvPath) throw new Error('Usage: npm run localities:build -- <localities.csv>');
  const table = createLocalityTable(await readCsvSheet(csvPath));
  await writeFileAtomically(OUTPUT_PATH, `${JSON.stringify(table)}\n`);
  console.log(`Wrote ${OUTPUT_PATH}: ${table.name.length} localities`);
}

main().catch((error: Error) => {
  console.error(`localities:build failed: ${error.message}`);
  process.exitCode = 1;
});
