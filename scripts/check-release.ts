// Runs the steps of a release build that need no Android SDK and no Xcode.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {devDependencies} from '../package.json';
import {findForbiddenSources} from './release/bundleSources';

type Platform = 'android' | 'ios';

interface LinkedLibrary {
  platforms: Record<Platform, object | null>;
}

const PLATFORMS: Platform[] = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 4_000_000;
const ANDROID_ONLY_LIBRARIES = ['@google/react-native-make-payment'];

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/release');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;
/** As in Gradle and Xcode, debug information goes to a source map. */
const HERMES_FLAGS = ['-O', '-output-source-map', '-w', '-emit-binary'];

/** Returns the standard output. Throws on a non-zero exit status. */
function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}

function buildBundle(platform: Platform, bundleFile: string): void {
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
    `--assets-dest=${path.dirname(bundleFile)}`,
  ]);
}

function checkSources(sourceMapFile: string): string {
  const sourceMap: {sources: string[]} = JSON.parse(
    fs.readFileSync(sourceMapFile, 'utf8'),
  );
  // Metro's generated modules, such as __prelude__, have no absolute path.
  const sources = sourceMap.sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(PROJECT_DIRECTORY, source));
  assert(sources.includes('src/App.tsx'), `${sourceMapFile} lacks src/App.tsx`);
  assert.deepEqual(
    findForbiddenSources(sources, Object.keys(devDependencies)),
    [],
  );
  return `${sources.length} modules, none for development`;
}

function checkBytecode(bundleFile: string): string {
  const bytecodeFile = `${bundleFile}.hbc`;
  runCommand(HERMES_COMPILER, [
    ...HERMES_FLAGS,
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);
  const {size} = fs.statSync(bytecodeFile);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `${bytecodeFile} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  return `${(size / 1e6).toFixed(2)} MB of Hermes bytecode`;
}

function checkAutolinking(platform: Platform): string {
  const {project, dependencies} = JSON.parse(
    runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']),
  );
  assert(project[platform], `Autolinking found no ${platform} project`);
  const libraries = Object.entries<LinkedLibrary>(dependencies);
  const unlinkedNames = libraries
    .filter(([, library]) => !library.platforms[platform])
    .map(([name]) => name);
  assert.deepEqual(
    unlinkedNames,
    platform === 'ios' ? ANDROID_ONLY_LIBRARIES : [],
  );
  return `${libraries.length - unlinkedNames.length} libraries autolinked`;
}

function checkCodegen(platform: Platform, outputDirectory: string): string {
  runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const fileCount = fs
    .readdirSync(outputDirectory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile()).length;
  assert(fileCount > 0, `Codegen wrote no file to ${outputDirectory}`);
  return `${fileCount} files from codegen`;
}

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundleFile = path.join(directory, 'index.bundle');
  const printResult = (result: string) => console.log(`${platform}: ${result}`);

  fs.mkdirSync(directory, {recursive: true});
  printResult(checkAutolinking(platform));
  printResult(checkCodegen(platform, path.join(directory, 'codegen')));
  buildBundle(platform, bundleFile);
  printResult(checkSources(`${bundleFile}.map`));
  printResult(checkBytecode(bundleFile));
}
