import type { SendFile } from './messages';
import { sendData } from './sendData';

/** A Blob is only a handle: the browser reads the file as it sends. */
export const sendFile: SendFile = (request, { body, name: fileName, contentType, multipart }) => {
  const file = (body as Blob).slice(0, undefined, contentType);
  if (!multipart) return sendData(request, file);

  const form = new FormData();
  for (const [name, value] of Object.entries(multipart.fields)) form.append(name, value);
  form.append(multipart.fileField, file, fileName);
  return sendData(request, form);
};
