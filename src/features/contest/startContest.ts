export async function startContest(): Promise<void> {}
