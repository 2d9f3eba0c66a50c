export async function startSharing(): Promise<void> {}
