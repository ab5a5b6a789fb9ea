import path from 'node:path';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** Returns the path of `binaryName` for this platform. `packageDirectory` is in node_modules. */
export function resolveHermesBinary(packageDirectory: string, binaryName: string): string {
  const binaryDirectory = BINARY_DIRECTORIES[process.platform];
  if (binaryDirectory === undefined) {
    throw new Error(`${packageDirectory} has no binary for platform "${process.platform}".`);
  }
  return path.resolve(
    __dirname,
    '../../node_modules',
    packageDirectory,
    binaryDirectory,
    binaryName,
  );
}
