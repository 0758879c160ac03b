// Exports the release bundles and checks that they hold the model and no development code.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { reportCheck, reportListCheck } from './checkReport';
import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'] as const;
const MODEL_PATH = path.join(PROJECT_DIRECTORY, 'assets/models/movenet-lightning.tflite');

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

const outputDirectory = createTemporaryDirectory();

function readOutput(relativePath: string): Buffer {
  return readFileSync(path.join(outputDirectory, relativePath));
}

const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// The Hermes compiler is not published for Linux on Arm.
const bytecodeArgs =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(
  ['export', ...platformArgs, ...bytecodeArgs, '--source-maps', '--output-dir', outputDirectory],
  PROJECT_DIRECTORY,
);

const model = readFileSync(MODEL_PATH);
const { fileMetadata }: ExportMetadata = JSON.parse(readOutput('metadata.json').toString());

for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources }: { sources: string[] } = JSON.parse(readOutput(`${bundle}.map`).toString());
  reportCheck(
    `${platform} holds the pose model`,
    assets.some((asset) => readOutput(asset.path).equals(model)),
  );
  reportCheck(
    `${platform} holds the phone's camera pipeline`,
    sources.includes('/src/services/phone/camera/posePipeline.ts'),
  );
  // With its ESM and CommonJS builds both present, Auth registers with the wrong one and fails.
  reportCheck(
    `${platform} holds one build of @firebase/app`,
    sources.filter((source) => source.includes('/@firebase/app/dist/')).length === 1,
  );
  reportListCheck(
    `${platform} holds no development or test code`,
    sources.filter((source) => /^\/(dev|test)\/|^\/(app|src)\/.*__tests__/.test(source)),
    [],
  );
}
