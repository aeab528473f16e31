import { readdirSync, readFileSync } from 'node:fs';

/** The fixed parts of a path: `profiles/{uid}/private/account` has three. */
export const namesIn = (path: string) => path.split('/').filter((part) => /^[a-z]+$/i.test(part));

const namesMatching = (pattern: RegExp, source: string) =>
  [...source.matchAll(pattern)].flatMap(([, path]) => namesIn(path));

export function namesInRules() {
  const rules = readFileSync('firestore.rules', 'utf8');
  return namesMatching(/(?:match |\/documents)(?!\/databases)(\/\S+)/g, rules);
}

/** From each literal that is handed to Firestore as a path, and each template that looks like one. */
export function namesInServer() {
  const source = readdirSync('functions/src', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(`functions/src/${file}`, 'utf8'))
    .join('\n');
  return [
    /(?:\.collection(?:Group)?\(|\.doc\(|typedCollection<.*>\(\s*[\w.]+,)\s*['`](.+?)['`]/g,
    /`(\w+\/\$\{.+?)`/g,
  ].flatMap((pattern) => namesMatching(pattern, source));
}
