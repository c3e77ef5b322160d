import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const APP = join(__dirname, '../../mobile');
const OUTPUT = join(APP, 'dist');

/** The export is only examined, so any addresses will do. */
const BUILD_SETTINGS = {
  API_URL: 'https://api.example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
};

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

export interface Bundle {
  platform: string;
  bytecodeBytes: number;
  assetBytes: number;
  /** Every file in the bundle, by its path from the workspace's root, such as `/mobile/index.tsx`. */
  sources: string[];
}

/** Exports the production app for iOS and Android into mobile/dist. */
export function exportProductionBundles(): Bundle[] {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--source-maps'], {
    cwd: APP,
    env: { ...process.env, ...BUILD_SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bytecodeBytes: sizeOf(bundle),
    assetBytes: assets.reduce((sum, asset) => sum + sizeOf(asset.path), 0),
    sources: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
  }));
}

function readJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT, file), 'utf8'));
}

function sizeOf(file: string): number {
  return statSync(join(OUTPUT, file)).size;
}
