export async function seedDemoPoints(_nowMs: number): Promise<void> {}
