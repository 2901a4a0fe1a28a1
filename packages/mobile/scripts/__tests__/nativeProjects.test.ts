// What can be verified about the Android and iOS builds without their SDKs.

import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { name as appName } from '../../app.json';
import { dependencies } from '../../package.json';
import { parseReleaseSettings } from '../../src/config/buildSettings';
import { findBundleProblems } from '../bundleSources';

const APP_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_SOURCES = 'android/app/src/main';

function resolvePath(...segments: string[]) {
  return path.resolve(APP_DIRECTORY, ...segments);
}

function readText(filePath: string) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(resolvePath(directory), { recursive: true })
    .map(filePath => path.join(directory, String(filePath)))
    .filter(filePath => pattern.test(filePath));
}

describe('both projects', () => {
  it('autolink every dependency that has native code', () => {
    const nativeDependencies = Object.keys(dependencies).filter(name =>
      ['.', '../..'].some(root =>
        existsSync(resolvePath(root, 'node_modules', name, 'android'))
      )
    );
    const config = JSON.parse(
      execFileSync(
        process.execPath,
        [resolvePath('../../node_modules/react-native/cli.js'), 'config'],
        { cwd: APP_DIRECTORY, encoding: 'utf8' }
      )
    );
    const linkedDependencies = Object.keys(config.dependencies).filter(name => {
      const { android, ios } = config.dependencies[name].platforms;
      return android && ios;
    });
    expect(nativeDependencies).toContain('react-native-maps');
    expect(linkedDependencies.sort()).toEqual(nativeDependencies.sort());
  });

  it.each([
    ...listFiles(ANDROID_SOURCES, /\.xml$/),
    ...listFiles('ios/Vaivem', /\.(plist|xcprivacy)$/),
    ...listFiles('ios/Vaivem.xcodeproj', /\.xcscheme$/),
  ])('have well-formed XML in %s', filePath => {
    expect(XMLValidator.validate(readText(filePath))).toBe(true);
  });

  it.each([
    `${ANDROID_SOURCES}/java/br/com/vaivem/app/MainActivity.kt`,
    'ios/Vaivem/SceneDelegate.swift',
  ])('start the component that index.js registers in %s', filePath => {
    expect(readText(filePath)).toContain(`"${appName}"`);
  });

  it.each([
    ['android/settings.gradle', 'android'],
    ['android/app/build.gradle', 'android/app'],
    ['ios/Vaivem.xcodeproj/xcshareddata/xcschemes/Vaivem.xcscheme', 'ios'],
  ])('refer to installed modules in %s', (filePath, baseDirectory) => {
    const modulePaths = readText(filePath).match(
      /(\.\.\/)+node_modules[\w@./-]+/g
    )!;
    expect(
      modulePaths.filter(
        modulePath => !existsSync(resolvePath(baseDirectory, modulePath))
      )
    ).toEqual([]);
  });
});

describe('the Android manifest', () => {
  const { manifest } = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText(`${ANDROID_SOURCES}/AndroidManifest.xml`));

  it('requests only network access and foreground location', () => {
    const permissions: { name: string; node?: string }[] =
      manifest['uses-permission'];
    expect(
      permissions
        .filter(({ node }) => node !== 'remove')
        .map(({ name }) => name)
    ).toEqual([
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ]);
  });

  it('disables backup', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });

  it('opens vaivem:// links', () => {
    expect(manifest.application.activity['intent-filter']).toContainEqual(
      expect.objectContaining({ data: { scheme: 'vaivem' } })
    );
  });
});

describe('the iOS project', () => {
  const info = plist.parse(readText('ios/Vaivem/Info.plist'));
  const projectText = readText('ios/Vaivem.xcodeproj/project.pbxproj');
  const objects = parseXcodeProject(projectText).objects as Record<
    string,
    { isa: string; path?: string; fileRef?: string; files?: string[] }
  >;
  const fontFileNames = listFiles('src/assets/fonts', /\.ttf$/)
    .map(filePath => path.basename(filePath))
    .sort();

  function listBuildPhasePaths(isa: string) {
    const phase = Object.values(objects).find(object => object.isa === isa)!;
    return phase.files!.map(id => objects[objects[id]!.fileRef!]!.path);
  }

  it('defines every object that it refers to', () => {
    const objectIds = projectText.match(/\b[0-9A-F]{24}\b/g)!;
    expect(objectIds.filter(id => !(id in objects))).toEqual([]);
  });

  it('compiles every Swift file', () => {
    expect(
      listBuildPhasePaths('PBXSourcesBuildPhase')
        .map(filePath => path.join('ios', filePath!))
        .sort()
    ).toEqual(listFiles('ios/Vaivem', /\.swift$/).sort());
  });

  it('copies every font and the privacy manifest', () => {
    expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([...fontFileNames, 'Vaivem/PrivacyInfo.xcprivacy'])
    );
  });

  it('registers every font', () => {
    expect(info.UIAppFonts).toEqual(fontFileNames);
  });

  it("opens vaivem:// links and Google's redirect", () => {
    expect(info.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: ['vaivem'] },
      { CFBundleURLSchemes: ['$(GOOGLE_URL_SCHEME)'] },
    ]);
  });

  it.each(['en', 'pt-BR'])('has every permission text in %s', language => {
    const strings = readText(`ios/Vaivem/${language}.lproj/InfoPlist.strings`);
    expect(strings.match(/\w+UsageDescription(?=" = ".+";)/g)).toEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription'))
    );
  });
});

describe('release settings', () => {
  it('fail the build check while .env is the unedited example', () => {
    const result = spawnSync(
      process.execPath,
      ['--import', 'tsx', 'scripts/checkReleaseSettings.mts'],
      {
        cwd: APP_DIRECTORY,
        env: { ...process.env, ENVFILE: '.env.example' },
        encoding: 'utf8',
      }
    );
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('API_URL is required'),
    });
  });

  it.each(['http://api.example.com', 'api.example.com', 'https://'])(
    'refuse API_URL=%s',
    apiUrl => {
      expect(() => parseReleaseSettings({ API_URL: apiUrl })).toThrow(
        'API_URL must be an https:// URL'
      );
    }
  );

  it('refuse a URL scheme given as the Google client id', () => {
    expect(() =>
      parseReleaseSettings({
        API_URL: 'https://api.example.com',
        GOOGLE_IOS_CLIENT_ID: 'com.googleusercontent.apps.123-abc',
      })
    ).toThrow('GOOGLE_IOS_CLIENT_ID must be');
  });

  it('need only API_URL, whose trailing slash is dropped', () => {
    expect(
      parseReleaseSettings({
        API_URL: 'https://example.com/api/',
        SENTRY_DSN: '',
      })
    ).toEqual({ apiUrl: 'https://example.com/api' });
  });
});

describe('the bundle check', () => {
  const REACT_PATH = 'node_modules/react/index.js';

  it("accepts a library's own dev directory", () => {
    expect(
      findBundleProblems([REACT_PATH, 'node_modules/library/dev/index.js'])
    ).toEqual([]);
  });

  it('refuses a module from dev/', () => {
    expect(findBundleProblems([REACT_PATH, 'dev/preview/push.ts'])).toEqual([
      'contains the development module dev/preview/push.ts',
    ]);
  });

  it('refuses a second copy of React', () => {
    expect(
      findBundleProblems([REACT_PATH, `packages/mobile/${REACT_PATH}`])
    ).toEqual(['contains 2 copies of react, expected 1']);
  });
});
