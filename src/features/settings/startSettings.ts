export async function startSettings(): Promise<void> {}
