export function imageUrl(imageId: string | null): string | null {
  return imageId === null ? null : `/images/${imageId}`;
}
