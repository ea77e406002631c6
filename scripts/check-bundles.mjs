// Exports the production iOS and Android bundles, then checks their sources and the iOS size.
import { readFileSync, statSync } from 'node:fs';

import { exitWithError, runCommand } from './processes.mjs';

const OUTPUT_DIRECTORY = 'mobile/dist';
const MAX_IOS_BUNDLE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(\/mobile)?\/(dev|test)\/|\/mobile-dev\//;

runCommand('npx', ['expo', 'export', '--source-maps', '--output-dir', 'dist'], {
  cwd: 'mobile',
  env: { API_URL: 'https://api.example.com', ...process.env },
});

const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`));
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    exitWithError(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const { size } = statSync(bundlePath);
  if (platform === 'ios' && size > MAX_IOS_BUNDLE_BYTES) {
    exitWithError(`The ios bundle is ${size} bytes; expected at most ${MAX_IOS_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/ or test/`);
}
