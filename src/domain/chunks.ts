export function splitIntoChunks<Item>(items: readonly Item[], chunkLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkLength, (chunkIndex + 1) * chunkLength),
  );
}
