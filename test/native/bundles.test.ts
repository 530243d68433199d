import path from 'node:path';
import {PLATFORMS, readText} from './projectFiles';

const CALLS_THAT_HERMES_LACKS = [
  /\.(toSorted|isSubsetOf|isSupersetOf|symmetricDifference)\(/,
  /\b(Object\.groupBy|Map\.groupBy|Array\.fromAsync|Promise\.withResolvers)\(/,
  /\.(keys|values|entries)\(\)\.(map|filter|find|some|every|reduce|toArray|forEach)\(/,
  /\bIntl\.(Locale|ListFormat|RelativeTimeFormat|DisplayNames|Segmenter|DurationFormat)\(/,
  // Number format options that iOS ignores.
  /::[^}]*\b(sign-|compact-)|\b(signDisplay|compactDisplay):/,
  // react-intl's wrappers of missing Intl APIs.
  /\bformat(List|RelativeTime|DisplayName|NumberToParts|DateTimeRange)\(/,
];

/** Reads the output of `npm run bundle`. */
const listModules = platform => {
  const {sources, sourcesContent} = JSON.parse(
    readText(`build/bundles/${platform}/index.js.map`),
  );
  return sources.map((source, index) => ({
    path: path.relative('.', source).replaceAll(path.sep, '/'),
    source: sourcesContent[index],
  }));
};

describe.each(PLATFORMS)('the %s release bundle', platform => {
  const modules = listModules(platform);
  const listPaths = pattern =>
    modules.map(module => module.path).filter(file => pattern.test(file));

  it('contains the app and its native services', () => {
    expect(listPaths(/^(app\/startApp|native\/services)\.tsx?$/)).toHaveLength(
      2,
    );
  });

  it('contains no development, test or server code', () => {
    expect(listPaths(/^(dev|test|server)\/|\.(fake|test)\.tsx?$/)).toEqual([]);
  });

  it('contains no browser renderer', () => {
    expect(
      listPaths(/^node_modules\/(react-native-web|react-dom|canvaskit-wasm)\//),
    ).toEqual([]);
  });

  it('does not use uilib-native, whose native code is not linked', () => {
    expect(listPaths(/^node_modules\/uilib-native\//)).toEqual([]);
  });

  it('evaluates a screen only when it is first shown', () => {
    const bundle = readText(`build/bundles/${platform}/index.js`);

    expect(bundle).toMatch(/Settings: \(\) => _\$\$_REQUIRE\(/);
  });

  it('has no app module that calls an API that Hermes lacks', () => {
    const offendingPaths = modules
      .filter(module => !module.path.startsWith('node_modules/'))
      .filter(module =>
        CALLS_THAT_HERMES_LACKS.some(call => call.test(module.source)),
      )
      .map(module => module.path);

    expect(offendingPaths).toEqual([]);
  });
});
