/** Returns the decoded names of a directory's files and subdirectories, given its files' paths. */
export function getEntryNames(relativePaths: string[]): string[] {
  return [...new Set(relativePaths.map((path) => decodeURIComponent(path.replace(/\/.*/, ''))))];
}
