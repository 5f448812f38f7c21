export async function seedDemoEducation(_nowMs: number): Promise<void> {}
