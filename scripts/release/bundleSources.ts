const APP_SOURCE = /^(index\.js$|app\.json$|src\/)/;
const TEST_SOURCE = /\.test\.tsx?$/;
/** Babel injects imports of its helpers into the app's code. */
const ALLOWED_DEV_PACKAGES = ['@babel/runtime'];

function getPackageName(source: string): string | undefined {
  return source.match(/^node_modules\/((?:@[^/]+\/)?[^/]+)\//)?.[1];
}

/**
 * Returns the entries of `sources`, which are relative to the repository, that
 * must not ship: files outside the app's source, tests and `devPackages`.
 */
export function findForbiddenSources(
  sources: string[],
  devPackages: string[],
): string[] {
  return sources.filter(source => {
    const packageName = getPackageName(source);
    return packageName
      ? devPackages.includes(packageName) &&
          !ALLOWED_DEV_PACKAGES.includes(packageName)
      : !APP_SOURCE.test(source) || TEST_SOURCE.test(source);
  });
}
