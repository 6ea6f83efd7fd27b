import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { SAMPLE_LOGIN } from '../../dev/seed/sampleRider';
import { PROJECT_ID } from '../../dev/stack/addresses';
import { enterReleaseEnvironment } from '../../dev/stack/environment';

const FOLDER = '.cache/release/app';

enterReleaseEnvironment();

function exportApp(settings = {}) {
  const options = ['--platform', 'all', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', FOLDER];
  return spawnSync('npx', ['expo', 'export', ...options], {
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production', ...settings },
  });
}

it('fails to bundle without its settings, and names them', () => {
  const { status, stderr } = exportApp({ EXPO_PUBLIC_FIREBASE_APP_ID: ' ', EXPO_PUBLIC_TERMS_URL: '' });
  expect(stderr).toContain('EXPO_PUBLIC_FIREBASE_APP_ID is missing; EXPO_PUBLIC_TERMS_URL is missing.');
  expect(status).not.toBe(0);
});

describe('the production app', () => {
  beforeAll(() => expect(exportApp()).toMatchObject({ status: 0 }));

  it.each(['android', 'ios', 'web'])(
    'for %s holds nothing from dev/ or test/, and no unused entry of a library',
    (platform) => {
      const folder = `${FOLDER}/_expo/static/js/${platform}`;
      const read = (ending) =>
        readdirSync(folder)
          .filter((name) => name.endsWith(ending))
          .map((name) => readFileSync(`${folder}/${name}`, 'utf8'));
      const sources = read('.map').flatMap((map) => JSON.parse(map).sources);
      expect(sources).toContain(`/src/components/map/deviceSurface${platform === 'web' ? '' : '.native'}.tsx`);
      expect(
        sources.filter((source) =>
          /^\/(dev|test|bench|scripts|functions)\/|node_modules\/(leaflet|firebase-admin)\//.test(source),
        ),
      ).toEqual([]);
      expect(sources.filter((source) => /\/css-tree\/|\/zod\/.*\/locales\/(?!en\.)/.test(source))).toEqual([]);
      const code = read('.js').join();
      // Phones get their settings from the native build.
      if (platform === 'web') expect(code.includes(process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID)).toBe(true);
      expect([PROJECT_ID, SAMPLE_LOGIN.email].filter((text) => code.includes(text))).toEqual([]);
    },
  );
});
