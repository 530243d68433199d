import {readdirSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {findWorkletFaults} from './findWorkletFaults';

const ROOT_DIRECTORY = resolve(__dirname, '../..');

const APP_DIRECTORIES = [
  'app',
  'components',
  'domain',
  'helpers',
  'i18n',
  'imaging',
  'native',
  'services',
  'store',
  'views',
];

const readAppModules = () =>
  Object.fromEntries(
    APP_DIRECTORIES.flatMap(directory =>
      readdirSync(join(ROOT_DIRECTORY, directory), {recursive: true})
        .filter(name => /(?<!\.test)\.tsx?$/.test(name))
        .map(name => join(ROOT_DIRECTORY, directory, name))
        .map(path => [path, readFileSync(path, 'utf8')]),
    ),
  );

it('reaches only worklets, and values that they can capture, from every worklet of the app', () => {
  const {faults, workletCount} = findWorkletFaults(readAppModules());

  expect(faults).toEqual([]);
  expect(workletCount).toBeGreaterThan(0);
});

describe('findWorkletFaults', () => {
  const IMPORTS = `import {useDerivedValue} from 'react-native-reanimated';
    import {Gesture} from 'react-native-gesture-handler';
    import {format} from 'date-fns';
    import {plain, worklet} from './helpers';`;

  const HELPERS = `export const plain = () => 1;
    export const worklet = () => {'worklet'; return 1;};`;

  const findFaults = code =>
    findWorkletFaults({
      [`${ROOT_DIRECTORY}/main.tsx`]: IMPORTS + code,
      [`${ROOT_DIRECTORY}/helpers.ts`]: HELPERS,
    }).faults.map(fault => fault.replace(/^.*:\d+: /, ''));

  it.each([
    [`const f = () => {'worklet'; plain();};`, 'plain is not a worklet'],
    [`const f = a => {'worklet'; a.map(plain);};`, 'plain is not a worklet'],
    ['useDerivedValue(() => plain());', 'plain is not a worklet'],
    ['useDerivedValue(plain);', 'plain is not a worklet'],
    ['Gesture.Pan().onEnd(() => plain());', 'plain is not a worklet'],
    ['useFrameOutput({onFrame: plain});', 'plain is not a worklet'],
    [
      'const pan = Gesture.Pan(); pan.onEnd(() => {});',
      'the callback is not a worklet',
    ],
    [
      `const Knob = ({onTurn}) => useDerivedValue(() => onTurn());
       const knob = <Knob onTurn={plain} />;`,
      'onTurn is not a worklet',
    ],
    [
      'const [, setValue] = useState(); useDerivedValue(() => setValue());',
      'setValue exists only on the JS thread',
    ],
    ['useDerivedValue(() => format());', 'format exists only on the JS thread'],
    [
      `const f = () => {'worklet'; return SIZE;}; const SIZE = 1;`,
      'SIZE is captured before it is defined',
    ],
    [
      `const SIZE = 1; const f = (size = SIZE) => {'worklet'; return size;};`,
      'SIZE is not available in a default parameter value',
    ],
  ])('reports %s', (code, fault) => {
    expect(findFaults(code)).toEqual([fault]);
  });

  it.each([
    'useDerivedValue(() => worklet());',
    'useDerivedValue(() => scheduleOnRN(plain));',
    'Gesture.Tap().onEnd(() => plain()).runOnJS(true);',
    'const useSize = () => useDerivedValue(() => SIZE); const SIZE = 1;',
  ])('accepts %s', code => {
    expect(findFaults(code)).toEqual([]);
  });
});
