/** The browser's cache is out of a page's reach. */
export async function clearImageCache(): Promise<void> {}
