export const packFileUrl = (asset: string): string => `/pack/${asset}`;

/** Rejects with words fit to show. */
export async function fetchPackFile(asset: string): Promise<Response> {
  const response = await fetch(packFileUrl(asset)).catch(() => {
    throw new Error('The server cannot be reached. Check your connection and try again.');
  });
  if (!response.ok) throw new Error(`The server has no ${asset}. Reload the page to get the latest loops.`);
  return response;
}
