// Checks which modules Metro put into a release bundle.

import path from 'node:path';

const REACT_ENTRY_PATH = path.join('node_modules', 'react', 'index.js');

/** `modulePaths` are relative to the workspace root. */
export function findBundleProblems(modulePaths: readonly string[]): string[] {
  const problems = modulePaths
    .filter(modulePath => modulePath.startsWith(`dev${path.sep}`))
    .map(modulePath => `contains the development module ${modulePath}`);

  // A second copy of React bundles cleanly and then crashes on the first hook.
  const reactCopyCount = modulePaths.filter(modulePath =>
    modulePath.endsWith(REACT_ENTRY_PATH)
  ).length;
  if (reactCopyCount !== 1) {
    problems.push(`contains ${reactCopyCount} copies of react, expected 1`);
  }

  return problems;
}
