/** Runs after `npm run build` and fails when a production bundle breaks a release limit. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_000_000;
/** Three Open Sans weights, Barlow Condensed and Ionicons. */
const EXPECTED_FONT_COUNT = 5;
const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|tests|e2e|benchmark)\/|__tests__/;

type PlatformExport = { bundle: string; assets: { ext: string }[] };

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: string, { bundle, assets }: PlatformExport): void {
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, ${fontCount} fonts`);

  assert(sources.includes('/src/App.tsx'), `${platform} source map must list /src/App.tsx`);
  assert(
    developmentSources.length === 0,
    `${platform} bundle contains development modules: ${developmentSources.join(', ')}`,
  );
  assert(
    byteCount <= MAX_BUNDLE_BYTES,
    `${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, received ${byteCount}`,
  );
  assert(
    fontCount === EXPECTED_FONT_COUNT,
    `${platform} export must have ${EXPECTED_FONT_COUNT} fonts, received ${fontCount}`,
  );
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', PlatformExport> }>(
  'metadata.json',
);
checkBundle('ios', fileMetadata.ios);
checkBundle('android', fileMetadata.android);
