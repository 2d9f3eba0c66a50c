import type { PickedFile, PickFile } from './PickedFile';

const pickedOf = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
});

export const pickFile: PickFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ? pickedOf(input.files[0]) : null);
    input.click();
  });
