import {posix} from 'node:path';

const findReturnValues = functionPath => {
  const body = functionPath.get('body');
  const values = body.isBlockStatement() ? [] : [body];
  body.traverse({
    ReturnStatement: path => {
      if (path.getFunctionParent() === functionPath) {
        values.push(path.get('argument'));
      }
    },
  });
  return values;
};

/**
 * Returns the expressions and library imports that `startPath` can evaluate to,
 * following variables, imports, properties, return values, arguments and props.
 */
export const findOrigins = (project, startPath) => {
  const activePaths = new Set();

  // A `key` of undefined stands for a computed key, which can be any.
  const resolveProperty = (origin, key) => {
    const entries = origin.isJSXOpeningElement()
      ? origin.get('attributes')
      : origin.isObjectExpression() && origin.get('properties');
    if (!entries) {
      return origin.isFunction() ? [] : [origin];
    }
    return entries.flatMap(entry => {
      if (entry.node.argument) {
        return resolve(entry.get('argument')).flatMap(spread =>
          resolveProperty(spread, key),
        );
      }
      const {name} = entry.node.key ?? entry.node.name;
      const value = entry.isObjectMethod() ? entry : entry.get('value');
      return key === undefined || name === key ? resolve(value) : [];
    });
  };

  const resolveParameter = ({parentPath: owner, key: index}) => {
    const name = (owner.node.id ?? owner.findParent(p => p.node.id)?.node.id)
      ?.name;
    const isCallback =
      owner.parent.callee && owner.parent.callee.name !== 'memo';
    // A worklet's arguments are checked where they are captured.
    if (!name || isCallback || project.worklets.has(owner)) {
      return [];
    }
    return (project.callSitesByName.get(name) ?? []).flatMap(site =>
      site.isJSXOpeningElement() ? site : resolve(site.get('arguments')[index]),
    );
  };

  const resolveImport = specifier => {
    const source = specifier.parent.source.value;
    if (!source.startsWith('.')) {
      return [specifier];
    }
    const stem = posix.join(posix.dirname(specifier.node.loc.filename), source);
    const program =
      project.programs.get(`${stem}.ts`) ?? project.programs.get(`${stem}.tsx`);
    return resolveBinding(
      program?.scope.getBinding(specifier.node.imported?.name),
    );
  };

  const resolvePattern = path => {
    const {parentPath} = path;
    if (path.listKey === 'params') {
      return resolveParameter(path);
    }
    if (parentPath.isObjectProperty()) {
      return resolvePattern(parentPath.parentPath).flatMap(origin =>
        resolveProperty(origin, parentPath.node.key.name),
      );
    }
    if (parentPath.isVariableDeclarator()) {
      return resolve(parentPath.get('init'));
    }
    if (parentPath.isPattern()) {
      return resolvePattern(parentPath);
    }
    return parentPath.isFunctionDeclaration() ? [parentPath] : [];
  };

  const resolveBinding = binding => {
    if (!binding) {
      return [];
    }
    return binding.kind === 'module'
      ? resolveImport(binding.path)
      : resolvePattern(
          binding.path.getOuterBindingIdentifierPaths()[
            binding.identifier.name
          ],
        );
  };

  const resolveCall = path => {
    const {name} = path.node.callee;
    const [firstArgument] = path.get('arguments');
    if (name === 'useCallback') {
      return resolve(firstArgument);
    }
    const functions = resolve(
      name === 'useMemo' ? firstArgument : path.get('callee'),
    ).filter(origin => origin.isFunction());
    return functions.length === 0 || name === 'useServices'
      ? [path]
      : functions.flatMap(findReturnValues).flatMap(resolve);
  };

  const resolveExpression = path => {
    switch (path.type) {
      case 'Identifier':
        return resolveBinding(path.scope.getBinding(path.node.name));
      case 'MemberExpression':
      case 'OptionalMemberExpression':
        return resolve(path.get('object')).flatMap(origin =>
          resolveProperty(
            origin,
            path.node.computed ? undefined : path.node.property.name,
          ),
        );
      case 'CallExpression':
        return resolveCall(path);
      case 'ConditionalExpression':
        return [path.get('consequent'), path.get('alternate')].flatMap(resolve);
      case 'LogicalExpression':
        return [path.get('left'), path.get('right')].flatMap(resolve);
      case 'JSXExpressionContainer':
      case 'TSAsExpression':
      case 'TSInstantiationExpression':
        return resolve(path.get('expression'));
      default:
        return [path];
    }
  };

  const resolve = path => {
    if (!path?.node || activePaths.has(path)) {
      return [];
    }
    activePaths.add(path);
    const origins = resolveExpression(path);
    activePaths.delete(path);
    return origins;
  };

  return resolve(startPath);
};
