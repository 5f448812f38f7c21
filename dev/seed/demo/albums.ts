export async function seedDemoAlbums(_nowMs: number): Promise<void> {}
