import {existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {codegenConfig, dependencies} from '../../package.json';
import {listLinkedPackages, runCli} from './autolinking';
import {PLATFORMS, readText} from './projectFiles';

const hasNativeCode = name =>
  name !== 'react-native' && existsSync(`node_modules/${name}/android`);

const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]).sort();

describe.each(PLATFORMS)('autolinking on %s', platform => {
  it('links every dependency that has native code', () => {
    expect(listLinkedPackages(platform)).toEqual(
      expect.arrayContaining(Object.keys(dependencies).filter(hasNativeCode)),
    );
  });
});

describe('the TurboModule', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sixprime-codegen-'));

  const readGenerated = suffix =>
    readText(
      path.join(
        outputDirectory,
        readdirSync(outputDirectory, {recursive: true}).find(file =>
          file.endsWith(suffix),
        ),
      ),
    );

  const listGeneratedSelectors = () =>
    listMatches(
      readGenerated('SixprimeSpec-generated.mm'),
      /@selector\(([\w:]+)\), args/g,
    );

  beforeAll(() =>
    runCli(
      'react-native',
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ),
  );
  afterAll(() => rmSync(outputDirectory, {recursive: true}));

  it('overrides each generated method in Kotlin with the same parameter names', () => {
    const javaSignatures = listMatches(
      readGenerated('NativeSixprimeSpec.java'),
      /public abstract \w+ (\w+\(.*\))/g,
    ).map(signature => signature.replace(/\w+ (?=\w)|\s/g, ''));
    const kotlinSource = readText(
      'android/app/src/main/java/app/sixprime/camera/SixprimeModule.kt',
    );
    const kotlinSignatures = listMatches(
      kotlinSource,
      /override fun (\w+\([^)]*\))/g,
    ).map(signature => signature.replace(/: \w+|\s/g, '').replace(',)', ')'));

    expect(javaSignatures).not.toHaveLength(0);
    expect(kotlinSignatures).toEqual(javaSignatures);
  });

  it('exposes each generated selector from Swift', () => {
    const swiftSelectors = listMatches(
      readText('ios/Sixprime/SixprimeModule.swift'),
      /@objc\(([a-z][\w:]*)\)/g,
    );

    expect(swiftSelectors).not.toHaveLength(0);
    expect(swiftSelectors).toEqual(listGeneratedSelectors());
  });

  it('forwards each generated selector in Objective-C++', () => {
    const forwardedSelectors = listMatches(
      readText('ios/Sixprime/RCTNativeSixprime.mm'),
      /\[_module ([^\]]+)\]/g,
    ).map(message => message.replace(/:\w+\s*/g, ':'));

    expect(forwardedSelectors).toEqual(listGeneratedSelectors());
  });

  it('is registered with the iOS module provider', () => {
    const className = codegenConfig.ios.modulesProvider.NativeSixprime;

    expect(readGenerated('RCTModuleProviders.mm')).toContain(
      `@"NativeSixprime": @"${className}"`,
    );
    expect(readText(`ios/Sixprime/${className}.mm`)).toContain(
      `@implementation ${className}`,
    );
  });
});
