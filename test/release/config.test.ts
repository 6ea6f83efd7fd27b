import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import english from '../../assets/locales/en.json';
import thai from '../../assets/locales/th.json';
import { readSettings, requireSettings } from '../../scripts/build-settings';

// As eas-cli first runs it: no .env file, and none of the variables that EAS keeps.
const env = { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const node = (args, cwd = '.') => execFileSync(process.execPath, args, { cwd, env, encoding: 'utf8' });
const expoConfig = (...options) => JSON.parse(node(['node_modules/.bin/expo', 'config', '--json', ...options]));

describe('before EAS has any settings', () => {
  it('the app config loads', () => expect(expoConfig()).toMatchObject({ slug: 'paitor' }));

  it('the Metro config loads', () => {
    expect(node(['--print', 'require("./metro.config").projectRoot']).trim()).toBe(resolve('.'));
  });

  it('eas init can save the project id, and the app config then gives it', () => {
    const copy = '.cache/release/eas-init';
    mkdirSync(copy, { recursive: true });
    for (const name of ['app.json', 'package.json']) copyFileSync(name, `${copy}/${name}`);
    writeFileSync(`${copy}/app.config.js`, 'require("tsx/cjs"); module.exports = require("../../../app.config.ts");');
    const change = { owner: 'operator', extra: { eas: { projectId: 'the-id' } } };
    const init = `require('expo/config')
      .modifyConfigAsync(process.cwd(), ${JSON.stringify(change)}, { skipPlugins: true })
      .then((result) => console.log(JSON.stringify(result)))`;
    expect(JSON.parse(node(['--eval', init], copy))).toMatchObject({ type: 'success', config: change });
  });
});

describe('the native projects', () => {
  let ios, android;
  beforeAll(() => void ({ ios, android } = expoConfig('--type', 'introspect')._internal.modResults));

  it('give iOS every purpose string in both languages', () => {
    const purposes = Object.keys(ios.infoPlist).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));
    expect(purposes).toContain('NSMotionUsageDescription');
    for (const key of purposes) {
      expect(ios.infoPlist[key], key).toBe(english.ios[key]);
      expect(thai.ios[key], key).toMatch(/ไปต่อ/);
    }
  });

  it('give iOS a scene manifest, and no push entitlement', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  it('ask Android for nothing that the app does not use', () => {
    const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

describe('build settings', () => {
  it.each([
    ['02-123-4567', 'tel:+6621234567'],
    [' ๐๘๑ ๒๓๔ ๕๖๗๘ ', 'tel:+66812345678'],
    ['tel:+66 81 234 5678', 'tel:+66812345678'],
    ['1234', 'tel:1234'],
    ['@paitor', 'https://line.me/R/ti/p/%40paitor'],
    ['lin.ee/AbC123', 'https://lin.ee/AbC123'],
    ['https://line.me/R/ti/p/@paitor', 'https://line.me/R/ti/p/@paitor'],
    ['081.234.56', undefined],
    ['help@example.com', undefined],
    ['http://example.com', undefined],
  ])('read the support contact %s', (typed, link) => {
    expect(readSettings({ EXPO_PUBLIC_SUPPORT_CONTACT: typed }).links.supportUrl).toBe(link);
  });

  const names = readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm);
  const firebase = Object.fromEntries(names.filter((name) => name.includes('FIREBASE')).map((name) => [name, 'x']));

  it('are all in .env.example', () => {
    expect(() => requireSettings({}, false)).toThrow(`: ${names.map((name) => `${name} is missing`).join('; ')}.`);
  });

  it('need the links only outside development, and say what is wrong with one', () => {
    const settings = { ...firebase, EXPO_PUBLIC_PRIVACY_URL: 'soon' };
    expect(() => requireSettings(settings, true)).not.toThrow();
    expect(() => requireSettings(settings, false)).toThrow('EXPO_PUBLIC_PRIVACY_URL must be an https address');
  });
});
