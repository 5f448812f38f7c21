export async function seedDemoNotes(_nowMs: number): Promise<void> {}
