const SIDE = 192;
const HEADER_BYTES = 54;

/** A BMP picture of a striped sun, in a hue between 0 and 1. */
export function drawCover(hue: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + SIDE * SIDE * 3);
  const header = new DataView(bytes.buffer);
  bytes.set(new TextEncoder().encode('BM'));
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, HEADER_BYTES, true);
  header.setUint32(14, 40, true);
  header.setUint32(18, SIDE, true);
  header.setUint32(22, SIDE, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, 24, true);

  for (let pixel = 0; pixel < SIDE * SIDE; pixel++) {
    const across = (pixel % SIDE) / SIDE;
    const up = Math.floor(pixel / SIDE) / SIDE;
    const inSun = Math.hypot(across - 0.5, up - 0.5) < 0.34 && (up * 12) % 1 > 0.6 - up;
    const light = inSun ? 1 : 0.15 + 0.25 * up;
    for (let channel = 0; channel < 3; channel++) {
      const tint = 0.62 + 0.38 * Math.cos(2 * Math.PI * (hue + 0.3 * up + channel / 3));
      bytes[HEADER_BYTES + pixel * 3 + channel] = 255 * light * tint;
    }
  }
  return bytes;
}
