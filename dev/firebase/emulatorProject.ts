import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context } from 'esbuild';

import { FUNCTION_PARAMETERS, FUNCTION_SECRETS, PORTS } from './environment';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** A generated Firebase project, so that no emulator setting sits beside the deployed source. */
export const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/emulators');

function formatDotenv(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');
}

function createFirebaseConfig(host: string) {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: PORTS.auth },
      firestore: { host, port: PORTS.firestore },
      functions: { host, port: PORTS.functions },
      ui: { enabled: false },
      // The rules tests use a second project id.
      singleProjectMode: false,
    },
  };
}

export async function writeEmulatorProject(host: string): Promise<void> {
  await mkdir(path.join(PROJECT_DIRECTORY, 'functions'), { recursive: true });
  for (const file of ['firestore.rules', 'functions/package.json']) {
    await copyFile(path.join(ROOT_DIRECTORY, file), path.join(PROJECT_DIRECTORY, file));
  }
  const generatedFiles = {
    'firebase.json': JSON.stringify(createFirebaseConfig(host), null, 2),
    'functions/.env.local': formatDotenv(FUNCTION_PARAMETERS),
    'functions/.secret.local': formatDotenv(FUNCTION_SECRETS),
  };
  for (const [file, content] of Object.entries(generatedFiles)) {
    await writeFile(path.join(PROJECT_DIRECTORY, file), content);
  }
}

/** The emulator reloads the functions whenever this bundler rewrites their bundle. */
export function createFunctionsBundler() {
  return context({
    entryPoints: [path.join(ROOT_DIRECTORY, 'functions/src/index.ts')],
    outfile: path.join(PROJECT_DIRECTORY, 'functions/lib/index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
}
