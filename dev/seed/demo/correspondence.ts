export async function seedDemoCorrespondence(_nowMs: number): Promise<void> {}
