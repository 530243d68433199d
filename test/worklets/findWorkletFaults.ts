import {findOrigins} from './findOrigins';
import {parseModules} from './parseModules';

/** Packages whose functions can be called on a worklet runtime. */
const WORKLET_PACKAGE =
  /^(react-native-(reanimated|worklets|vision-camera)|@shopify\/react-native-skia)/;

/** Hooks that return functions which exist only on the JS thread. */
const JS_THREAD_HOOK = /^use(State|Reducer|Intl|(App)?Dispatch|Services)$/;

/** Functions that run their function arguments on a worklet runtime. */
const WORKLET_RUNNER =
  /^(useAnimated(Style|Props|Reaction)|useDerivedValue|useFrameCallback|(run|schedule)On(UI|Runtime)\w*)$/;

const GESTURE_CALLBACK =
  /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;

/** Whether `path` is in a gesture whose callbacks run on the JS thread. */
const isInJsGesture = path =>
  path.find(
    ancestor =>
      ancestor.isCallExpression() &&
      /^Gesture\.[^]*\.runOnJS\(true\)/.test(ancestor.toString()) &&
      !/^Gesture\.(Race|Simultaneous|Exclusive)/.test(ancestor.toString()),
  ) !== null;

/** The plugin copies a captured value when it creates the worklet, not when that runs. */
const isCapturedEarly = (worklet, binding) => {
  const creator = worklet.findParent(
    path =>
      path.isProgram() ||
      (path.isFunction() && path.parent.callee?.name !== 'useMemo'),
  );
  const declaringScope =
    binding.scope.getFunctionParent() ?? binding.scope.getProgramParent();
  return (
    ['const', 'let'].includes(binding.kind) &&
    declaringScope.path === creator &&
    binding.path.node.end >= worklet.node.end
  );
};

/** Returns a message for each use of a worklet that works in Jest and fails on a phone. */
export const findWorkletFaults = codeByFilename => {
  const project = parseModules(codeByFilename);
  const faults = new Set();
  const addFault = (path, description) => {
    const {filename, start} = path.node.loc;
    const text = path.isFunction() ? 'the callback' : path.toString();
    faults.add(`${filename}:${start.line}: ${text} ${description}`);
  };

  const isPlainFunction = origin =>
    origin.isFunction() && !origin.find(path => project.worklets.has(path));

  const checkFunction = path => {
    if (findOrigins(project, path).some(isPlainFunction)) {
      addFault(path, 'is not a worklet');
    }
  };

  const checkCall = call => {
    const callee = call.get('callee');
    const isJsThreadOnly = origin => {
      if (origin.parentPath.isImportDeclaration()) {
        return !WORKLET_PACKAGE.test(origin.parent.source.value);
      }
      const hookName = origin.node.callee?.name;
      return callee.isIdentifier()
        ? JS_THREAD_HOOK.test(hookName)
        : ['useIntl', 'useServices'].includes(hookName);
    };
    checkFunction(callee);
    if (findOrigins(project, callee).some(isJsThreadOnly)) {
      addFault(callee, 'exists only on the JS thread');
    }
    if (callee.isMemberExpression()) {
      // Methods such as `map` call their arguments.
      call.get('arguments').forEach(checkFunction);
    }
  };

  const checkCapture = (worklet, reference) => {
    const binding = reference.scope.getBinding(reference.node.name);
    const isCaptured =
      binding && !binding.scope.path.find(path => path === worklet);
    if (!isCaptured || reference.findParent(path => path.isTSType())) {
      return;
    }
    if (isCapturedEarly(worklet, binding)) {
      addFault(reference, 'is captured before it is defined');
    }
    // The plugin unpacks the captured values in the body, after the defaults.
    if (
      reference.find(p => p.listKey === 'params' && p.parentPath === worklet)
    ) {
      addFault(reference, 'is not available in a default parameter value');
    }
  };

  for (const worklet of project.worklets) {
    if (!isInJsGesture(worklet)) {
      worklet.traverse({
        'CallExpression|OptionalCallExpression': checkCall,
        ReferencedIdentifier: reference => checkCapture(worklet, reference),
      });
    }
  }

  for (const program of project.programs.values()) {
    const hasGestures = program.scope.hasBinding('Gesture');
    program.traverse({
      CallExpression: call => {
        const {name, property} = call.node.callee;
        const isGestureCallback =
          hasGestures &&
          GESTURE_CALLBACK.test(property?.name) &&
          !isInJsGesture(call);
        if (WORKLET_RUNNER.test(name) || isGestureCallback) {
          call.get('arguments').forEach(checkFunction);
        }
        if (name === 'useFrameOutput') {
          findOrigins(project, call.get('arguments.0'))
            .filter(options => options.isObjectExpression())
            .flatMap(options => options.get('properties'))
            .filter(option => option.node.key?.name === 'onFrame')
            .map(option => (option.isMethod() ? option : option.get('value')))
            .forEach(checkFunction);
        }
      },
    });
  }
  return {faults: [...faults], workletCount: project.worklets.size};
};
