export async function serve(options: { pack?: string; phone?: boolean }): Promise<void> {
  throw new Error('This command is not written yet.');
}
