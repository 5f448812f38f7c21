export async function seedDemoReports(_nowMs: number): Promise<void> {}
