import ts from 'typescript';

const PATH_FUNCTION = /^(getCollection|getCollectionGroup|collection|collectionGroup|doc)$/;
const PATH_METHOD = /(\.collection|\.collectionGroup|\bdb\s*\.doc)$/;
const WILDCARD = '*';

const getCollectionSegments = (path: string) =>
  path.split('/').filter((segment, index) => index % 2 === 0 && segment !== WILDCARD);

const getDescendants = (node: ts.Node): ts.Node[] =>
  node.getChildren().flatMap((child) => [child, ...getDescendants(child)]);

function getPathArguments(call: ts.CallExpression): readonly ts.Expression[] {
  const callee = call.expression.getText();
  if (PATH_FUNCTION.test(callee)) return call.arguments.slice(1);
  return PATH_METHOD.test(callee) ? call.arguments : [];
}

/** Replaces the parts of `expression` that are known only at run time with `WILDCARD`. */
function evaluatePath(expression: ts.Expression, variables: ts.VariableDeclaration[]): string {
  const variable = variables.find(({ name }) => name.getText() === expression.getText());
  const value = variable?.initializer ?? expression;
  if (ts.isStringLiteralLike(value)) return value.text;
  if (!ts.isTemplateExpression(value)) return WILDCARD;
  return [value.head.text, ...value.templateSpans.map(({ literal }) => literal.text)].join(
    WILDCARD,
  );
}

/** Returns the collection names that the TypeScript `code` passes to either Firestore SDK. */
export function findCollectionsInCode(code: string): string[] {
  const nodes = getDescendants(ts.createSourceFile('code.ts', code, ts.ScriptTarget.Latest, true));
  const variables = nodes.filter(ts.isVariableDeclaration);
  return nodes
    .filter(ts.isCallExpression)
    .map((call) => getPathArguments(call).map((argument) => evaluatePath(argument, variables)))
    .filter((pathParts) => pathParts.length > 0)
    .flatMap((pathParts) => getCollectionSegments(pathParts.join('/')));
}

export const findCollectionsInRules = (rules: string): string[] =>
  [...rules.matchAll(/match \/(?!databases\/)(?:\{\w+=\*\*\}\/)?(\S+)/g)].flatMap(([, path = '']) =>
    getCollectionSegments(path),
  );
