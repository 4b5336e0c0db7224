import { writeFileAtomically } from './atomic-file';
import { parseBuildOptions } from './dataset/build-options';
import { createDataset } from './dataset/create-dataset';
import { serialiseDataset } from './dataset/dataset-file';
import { readServiceLicences } from './dataset/service-licences';
import { readCsvSheet, readWorkbook } from './dataset/workbook';

async function main(): Promise<void> {
  const { workbookPath, serviceLicencesPath, asOfDate, outputPath, metaOutputPath } =
    parseBuildOptions(process.argv.slice(2));
  const serviceLicences =
    serviceLicencesPath === undefined
      ? []
      : readServiceLicences(await readCsvSheet(serviceLicencesPath));
  const dataset = createDataset(await readWorkbook(workbookPath), asOfDate, serviceLicences);
  await writeFileAtomically(outputPath, serialiseDataset(dataset));
  if (metaOutputPath)
    await writeFileAtomically(metaOutputPath, `${JSON.stringify(dataset.meta)}\n`);
  const { version, siteCount, transmitterCount } = dataset.meta;
  const namedCount = dataset.transmitters.filter(({ stationName }) => stationName).length;
  console.log(
    `Wrote ${outputPath}: version ${version}, ${siteCount} sites, ` +
      `${transmitterCount} transmitters, ${namedCount} with a station name`,
  );
}

main().catch((error: Error) => {
  console.error(`dataset:build failed: ${error.message}`);
  process.exitCode = 1;
});
