import sharp from 'sharp';

export const ROOM_SIZE = { width: 600, height: 800 };

/** Positions in the room photo, in its pixels. */
export const ROOM = {
  litWall: { x: 280, y: 200 },
  shadedWall: { x: 110, y: 480 },
  doorFrame: { x: 392, y: 450 },
  door: { x: 470, y: 450 },
  floor: { x: 300, y: 740 },
  /** A quadrilateral that holds both wall positions and nothing but wall. */
  wallCorners: [
    { x: 40, y: 80 },
    { x: 350, y: 80 },
    { x: 350, y: 620 },
    { x: 40, y: 620 },
  ],
};

/** A plain wall with a soft shadow, a framed door and a floor. The frame is about 25 ΔE76 from the wall. */
export function createRoomPhoto(wallHex = '#D8D2C4') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ROOM_SIZE.width}" height="${ROOM_SIZE.height}">
    <radialGradient id="shadow"><stop offset="0.3" stop-opacity="0.15"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <rect width="600" height="800" fill="${wallHex}"/>
    <circle cx="110" cy="480" r="170" fill="url(#shadow)"/>
    <rect x="380" y="250" width="180" height="410" fill="#9C8F7A"/>
    <rect x="404" y="274" width="132" height="386" fill="#ECEBE8"/>
    <rect y="660" width="600" height="140" fill="#4A3322"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
