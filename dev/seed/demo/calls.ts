export async function seedDemoCalls(_nowMs: number): Promise<void> {}
