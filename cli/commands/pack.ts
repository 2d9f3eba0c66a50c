export async function pack(manifest: string, options: { out: string }): Promise<void> {
  throw new Error('This command is not written yet.');
}
