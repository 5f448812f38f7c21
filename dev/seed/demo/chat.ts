export async function seedDemoChat(_nowMs: number): Promise<void> {}
