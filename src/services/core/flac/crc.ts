function crcTable(bits: number, polynomial: number): Uint16Array {
  const table = new Uint16Array(256);
  for (let byte = 0; byte < 256; byte++) {
    let crc = byte << (bits - 8);
    for (let bit = 0; bit < 8; bit++) crc = crc & (1 << (bits - 1)) ? (crc << 1) ^ polynomial : crc << 1;
    table[byte] = crc & ((1 << bits) - 1);
  }
  return table;
}

const CRC8 = crcTable(8, 0x07);
const CRC16 = crcTable(16, 0x8005);

/** Guards a frame's header. Over bytes that end in their own checksum, both give 0. */
export function crc8(bytes: Uint8Array, start: number, end: number): number {
  let crc = 0;
  for (let at = start; at < end; at++) crc = CRC8[crc ^ bytes[at]];
  return crc;
}

/** Guards a whole frame. `crc` is the checksum of any bytes before these. */
export function crc16(bytes: Uint8Array, start: number, end: number, crc = 0): number {
  const table = CRC16;
  for (let at = start; at < end; at++) crc = ((crc & 0xff) << 8) ^ table[(crc >> 8) ^ bytes[at]];
  return crc;
}

const swapBytes = (word: number) => ((word & 0xff) << 8) | (word >> 8);

let wordTable: Uint16Array | undefined;

/** The same checksum in half the steps, for the encoder. Each word holds its first byte in its low half. */
export function crc16OfWords(words: Uint16Array, count: number): number {
  const zeros = new Uint8Array(2);
  const table = (wordTable ??= new Uint16Array(0x10000).map((_, word) =>
    swapBytes(crc16(zeros, 0, 2, swapBytes(word))),
  ));
  let crc = 0;
  for (let at = 0; at < count; at++) crc = table[crc ^ words[at]];
  return swapBytes(crc);
}
