// Fails when a production bundle contains tooling code, or the functions need an unlisted package.
import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';

import * as z from 'zod';

import functionsManifest from '../functions/package.json';

const FUNCTIONS_BUNDLE_PATH = 'functions/lib/index.js';
const TOOLING_SOURCE_PATTERN = /^(\.\.\/|\/)*(dev|test|bench|scripts)\//;
const PACKAGE_IMPORT_PATTERN = /\b(?:require|import)\("((?:@[^/"]+\/)?[^/"]+)[^"]*"\)/g;

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

function findAppSourceMap(platform: string): string {
  const directory = path.join('dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!fileName) throw new Error(`${directory} contains no source map`);
  return path.join(directory, fileName);
}

function assertNoToolingSources(sourceMapPath: string): void {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${sourceMapPath} contains tooling sources: ${toolingSources.join(', ')}`);
  }
  console.log(`${sourceMapPath}: ${sources.length} sources, none from tooling directories`);
}

function assertFunctionDependenciesAreListed(): void {
  const bundle = readFileSync(FUNCTIONS_BUNDLE_PATH, 'utf8');
  for (const [, packageName = ''] of bundle.matchAll(PACKAGE_IMPORT_PATTERN)) {
    if (isBuiltin(packageName) || packageName in functionsManifest.dependencies) continue;
    throw new Error(`functions/package.json does not list the dependency ${packageName}`);
  }
}

assertNoToolingSources(findAppSourceMap('android'));
assertNoToolingSources(findAppSourceMap('ios'));
assertNoToolingSources(`${FUNCTIONS_BUNDLE_PATH}.map`);
assertFunctionDependenciesAreListed();
