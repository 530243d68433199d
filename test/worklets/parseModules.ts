import {transformSync, traverse, parseSync} from '@babel/core';

const getOptions = filename => ({
  filename,
  babelrc: false,
  configFile: false,
  parserOpts: {
    plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'],
  },
});

/** The plugin wraps an expression body in a block, which has no location. */
const getBodyOffset = ({body}) =>
  (body.loc ?? body.body[0].argument.loc).start.index;

/** Runs the real Babel plugin, so that its automatic worklets are found too. */
const findWorkletOffsets = (filename, code) => {
  const offsets = new Set();
  if (/worklet|reanimated|gesture-handler/.test(code)) {
    const {ast} = transformSync(code, {
      ...getOptions(filename),
      plugins: [['react-native-worklets/plugin', {disableSourceMaps: true}]],
      ast: true,
      code: false,
    });
    traverse(ast, {
      MemberExpression: ({node, parentPath}) => {
        if (node.property.name === '__workletHash') {
          const worklet = parentPath.parentPath.container
            .flatMap(statement => statement.declarations ?? [])
            .find(({id}) => id.name === node.object.name);
          offsets.add(getBodyOffset(worklet.init));
        }
      },
    });
  }
  return offsets;
};

/** Parses `codeByFilename` and indexes its modules, its worklets and its call sites. */
export const parseModules = codeByFilename => {
  const programs = new Map();
  const worklets = new Set();
  const callSitesByName = new Map();
  const addCallSite = (name, path) =>
    callSitesByName.set(name, [...(callSitesByName.get(name) ?? []), path]);

  for (const [filename, code] of Object.entries(codeByFilename)) {
    const workletOffsets = findWorkletOffsets(filename, code);
    const options = getOptions(filename);
    options.parserOpts.sourceFilename = filename;
    traverse(parseSync(code, options), {
      Program: path => {
        programs.set(filename, path);
      },
      Function: path => {
        if (workletOffsets.has(getBodyOffset(path.node))) {
          worklets.add(path);
        }
      },
      CallExpression: path => {
        addCallSite(path.node.callee.name, path);
      },
      JSXOpeningElement: path => {
        addCallSite(path.node.name.name, path);
      },
    });
  }
  return {programs, worklets, callSitesByName};
};
