export function getPhotoFilePaths({ device }) {
  return device.listFilePaths().filter((filePath) => filePath.startsWith('photos/'));
}

export function getCachedFilePaths({ device }) {
  return device.listFilePaths(device.cacheDirectoryUri);
}
