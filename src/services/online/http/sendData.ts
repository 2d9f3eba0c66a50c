import axios from 'axios';
import type { Outgoing, Reply } from './messages';

/** Resolves with any status, and rejects only when no reply came. */
export async function sendData(
  { onSent, ...request }: Outgoing,
  data?: string | Blob | FormData,
): Promise<Reply> {
  const response = await axios.request<string>({
    ...request,
    data,
    responseType: 'text',
    validateStatus: null,
    withCredentials: false,
    // Listening makes a browser ask the server's leave first, so only files are watched.
    onUploadProgress: typeof data === 'object' ? ({ progress }) => onSent(progress ?? 0) : undefined,
  });
  return { status: response.status, headers: response.headers as Reply['headers'], text: response.data };
}
