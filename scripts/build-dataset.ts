import { parseBuildOptions } from './dataset/build-options';
import { createDataset } from './dataset/create-dataset';
import { writeDatasetFile } from './dataset/dataset-file';
import { readWorkbook } from './dataset/workbook';

async function main(): Promise<void> {
  const { workbookPath, asOfDate, outputPath } = parseBuildOptions(process.argv.slice(2));
  const dataset = createDataset(await readWorkbook(workbookPath), asOfDate);
  await writeDatasetFile(outputPath, dataset);
  const { version, siteCount, transmitterCount } = dataset.meta;
  console.log(
    `Wrote ${outputPath}: version ${version}, ${siteCount} sites, ${transmitterCount} transmitters`,
  );
}

main().catch((error: Error) => {
  console.error(`dataset:build failed: ${error.message}`);
  process.exitCode = 1;
});
