import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';

/** Its `where` is counted at each call of `findAmong`, which names the field. */
const FILTER_HELPERS = 'functions/src/core/filters.ts';

const literal = (node) => (node && ts.isStringLiteralLike(node) ? node.text : undefined);

function clauseOf({ expression, arguments: [first, second] }) {
  switch ((expression.name ?? expression).text) {
    case 'where':
      return [{ field: literal(first), operator: literal(second) }];
    case 'orderBy':
      return [{ field: literal(first), operator: second ? literal(second) : 'asc' }];
    case 'findAmong':
      return [{ field: literal(second), operator: 'in' }];
    default:
      return [];
  }
}

function clausesUnder(node) {
  const clauses = ts.isCallExpression(node) ? clauseOf(node) : [];
  node.forEachChild((child) => void clauses.push(...clausesUnder(child)));
  return clauses;
}

/** Each filter and order in the code that may use Firebase. A computed field is undefined. */
export function clausesInSource() {
  return ['functions/src', 'services', 'lib']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /\.tsx?$/.test(file) && file !== FILTER_HELPERS)
    .flatMap((file) => {
      const source = ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest);
      return clausesUnder(source).map((clause) => ({ file, ...clause }));
    });
}
