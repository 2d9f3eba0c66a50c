import { File, UploadType } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { SendFile } from './messages';

/** Not through axios: React Native's networking on iOS copies the whole file into memory first. */
export const sendFile: SendFile = async (request, { body, contentType, multipart }) => {
  // A locked screen would suspend the app and cut the upload.
  const awakeTag = `upload ${request.url} ${body}`;
  await activateKeepAwakeAsync(awakeTag);
  try {
    const reply = await new File(body as string).upload(request.url, {
      httpMethod: request.method === 'PUT' ? 'PUT' : 'POST',
      uploadType: multipart ? UploadType.MULTIPART : UploadType.BINARY_CONTENT,
      headers: request.headers,
      mimeType: contentType,
      fieldName: multipart?.fileField,
      parameters: multipart?.fields,
      // A background session would wait silently for a network instead of reporting that there is none.
      sessionType: 'foreground',
      signal: request.signal,
      onProgress: ({ bytesSent, totalBytes }) => request.onSent(bytesSent / totalBytes),
    });
    const headers = Object.entries(reply.headers).map(([name, value]) => [name.toLowerCase(), value]);
    return { status: reply.status, headers: Object.fromEntries(headers), text: reply.body };
  } finally {
    void deactivateKeepAwake(awakeTag);
  }
};
