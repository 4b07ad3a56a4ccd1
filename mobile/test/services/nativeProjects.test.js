// Nothing here compiles the native projects, so this checks that what they name is there.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { name as componentName } from '../../app.json';
import { checkReleaseSettings } from '../../buildSettings';
import { version } from '../../package.json';

const inMobile = file => path.join(__dirname, '../..', file);
const read = file => readFileSync(inMobile(file), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);
const missingFrom = (folder, files) =>
  files.filter(file => !existsSync(inMobile(`${folder}/${file}`)));

describe('Android', () => {
  const MAIN = 'android/app/src/main';

  test('every path in the Gradle files exists', () => {
    const gradle = ['settings.gradle', 'build.gradle', 'app/build.gradle']
      .map(file => read(`android/${file}`))
      .join('\n');
    const paths = captures(gradle, /"(?:\$rootDir\/)?(\.\.\/[^"]+)"/g).map(file =>
      file.replace('%OS-BIN%', 'linux64-bin'),
    );

    expect(paths).toHaveLength(8);
    expect(missingFrom('android', paths)).toEqual([]);
  });

  test('every resource that is used is defined', () => {
    const files = readdirSync(inMobile(`${MAIN}/res`)).flatMap(folder =>
      readdirSync(inMobile(`${MAIN}/res/${folder}`)).map(file => `${folder}/${file}`),
    );
    const xml = [...files.map(file => `res/${file}`), 'AndroidManifest.xml']
      .map(file => read(`${MAIN}/${file}`))
      .join('\n');
    const defined = [
      ...files.map(file => file.replace(/-[^/]*|\.xml$/g, '')),
      ...[...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(m => `${m[1]}/${m[2]}`),
    ];
    // AppCompat brings the abc_ resources.
    const used = captures(xml, /@(\w+\/(?!abc_)\w+)/g);
    const [smallIcon] = captures(read('src/services/notifications.js'), /smallIcon: '(\w+)'/g);

    expect(used).toContain('mipmap/ic_launcher');
    expect(defined).toEqual(expect.arrayContaining([...used, `drawable/${smallIcon}`]));
  });

  test('it starts the registered component, and has the version of the package', () => {
    expect(read(`${MAIN}/java/app/squashmatchrecord/MainActivity.kt`)).toContain(
      `"${componentName}"`,
    );
    expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });

  test("it claims the links of the server's app, on a host that Gradle fills in", () => {
    const [filter] = captures(
      read(`${MAIN}/AndroidManifest.xml`),
      /autoVerify="true">([^]+?)<\/intent-filter>/g,
    );
    const [placeholder] = captures(filter, /host="\$\{(\w+)\}" android:pathPrefix="\/app\/"/g);

    expect(captures(filter, /android\.intent\.\w+\.(\w+)/g)).toEqual([
      'VIEW',
      'DEFAULT',
      'BROWSABLE',
    ]);
    expect(read('android/app/build.gradle')).toContain(`manifestPlaceholders.put("${placeholder}"`);
  });
});

describe('iOS', () => {
  const project = read('ios/SquashMatchRecord.xcodeproj/project.pbxproj');

  test('every file of the project exists, but for those that CocoaPods and Xcode make', () => {
    const paths = captures(project, /PBXFileReference;.* path = ([^";]+); sourceTree = "<group>"/g);

    expect(paths).toContain('../assets/fonts');
    expect(missingFrom('ios', paths)).toEqual([]);
  });

  test('every object that the project refers to is defined', () => {
    const defined = captures(project, /^\t\t([0-9A-F]{24})\b/gm);

    expect(new Set(captures(project, /\b([0-9A-F]{24})\b/g))).toEqual(new Set(defined));
  });

  test('the icon exists', () => {
    const folder = 'ios/SquashMatchRecord/Images.xcassets/AppIcon.appiconset';
    const [{ filename }] = JSON.parse(read(`${folder}/Contents.json`)).images;

    expect(missingFrom(folder, [filename])).toEqual([]);
  });

  test('it declares each font that ships', () => {
    const declared = captures(read('ios/SquashMatchRecord/Info.plist'), />([^<>]+\.ttf)</g);
    const ours = readdirSync(inMobile('assets/fonts')).filter(file => file.endsWith('.ttf'));

    expect(new Set(declared)).toEqual(
      new Set([...ours.map(file => `fonts/${file}`), 'MaterialDesignIcons.ttf']),
    );
  });

  test('it starts the registered component, and has the version of the package', () => {
    expect(read('ios/SquashMatchRecord/SceneDelegate.swift')).toContain(`"${componentName}"`);
    expect(captures(project, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
  });

  test('the scene delegate that it names is compiled', () => {
    const [name] = captures(
      read('ios/SquashMatchRecord/Info.plist'),
      /\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
    );

    expect(read(`ios/SquashMatchRecord/${name}.swift`)).toContain(
      `class ${name}: UIResponder, UIWindowSceneDelegate`,
    );
    expect(project).toContain(`/* ${name}.swift in Sources */,`);
  });

  test("a release does not build while it claims another host's links", () => {
    const [entitlements] = captures(project, /CODE_SIGN_ENTITLEMENTS = (.+);/g);
    const [setting] = captures(read(`ios/${entitlements}`), /applinks:\$\((\w+)\)/g);
    const [host] = captures(project, new RegExp(`${setting} = (.+);`, 'g'));
    const env = jest.replaceProperty(process, 'env', { [setting]: host });

    process.env.SQUASH_SERVER_URL = `https://${host}/`;
    expect(checkReleaseSettings).not.toThrow();
    process.env.SQUASH_SERVER_URL = 'https://club.example';
    expect(checkReleaseSettings).toThrow(`Set ${setting} to club.example`);
    env.restore();
  });
});
