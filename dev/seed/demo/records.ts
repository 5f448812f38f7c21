export async function seedDemoRecords(_nowMs: number): Promise<void> {}
