/** A file that the user chose. It is read in pieces, since it may be larger than memory. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

/** Must be called straight from a press. Null if the user chose none. */
export type PickFile = () => Promise<PickedFile | null>;
