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

/** Guards a whole frame. */
export function crc16(bytes: Uint8Array, start: number, end: number): number {
  const table = CRC16;
  let crc = 0;
  for (let at = start; at < end; at++) crc = ((crc & 0xff) << 8) ^ table[(crc >> 8) ^ bytes[at]];
  return crc;
}
