/** A title as the name of a file on any system: no folders, no hidden file, and none of Windows' devices. */
export function fileNameFor(title: string): string {
  const name = title.replace(/[\p{Cc}\p{Bidi_Control}\s/\\:*?"<>|]+/gu, ' ').replace(/^[. ]+|[. ]+$/g, '');
  if (name === '') return 'Remix';
  return /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(name) ? `Remix ${name}` : name;
}
