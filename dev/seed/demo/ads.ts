export async function seedDemoAds(_nowMs: number): Promise<void> {}
