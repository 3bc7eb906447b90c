import { createCourseLayout, createGridCourses, drawLengths } from '../layouts';
import { computeFalloff, lerp, smoothstep } from '../math';
import { createNoise } from '../noise';
import { type Material, parseColors } from '../texel';
import { createWoodGrain } from './wood-grain';

export const OAK_PLANKS: Material = (tileSize) => {
  const locateBoard = createCourseLayout(tileSize, {
    courseHeights: drawLengths(12),
    getPieceLengths: (courseIndex) => drawLengths(courseIndex % 3 === 1 ? 2 : 1, 0.3),
  });
  const sampleGrain = createWoodGrain(tileSize, 4.2, 0.3);
  const palette = parseColors('#a9865e', '#ba986f', '#c4a57e', '#ceb28e');
  const [knotColor] = parseColors('#5d4229');
  return (texel, x, y) => {
    const position = locateBoard(x, y);
    const { figure, streak, knot } = sampleGrain(position);
    const gap = 1 - smoothstep(position.edgeDistance, 0, 2.4);
    texel.pickColor(palette, 0.2 + 0.6 * position.piece.tone + 0.13 * streak);
    texel.adjustWarmth(0.05 * figure + 0.012 * position.piece.warmth);
    texel.mixColor(knotColor, knot);
    texel.adjustBrightness(-0.27 * figure - 0.6 * gap);
    texel.height = -0.08 * figure - 1.6 * gap;
  };
};

export const WALNUT_SLATS: Material = (tileSize) => {
  const locateSlat = createCourseLayout(tileSize, createGridCourses(1, 36));
  const sampleFibers = createNoise(tileSize, 9, { aspectRatio: 26, persistence: 0.95 });
  const sampleStreaks = createNoise(tileSize, 30, { aspectRatio: 12, persistence: 0.5 });
  const palette = parseColors('#573b29', '#6f4d34', '#835e40', '#97724f');
  const [feltColor] = parseColors('#242120');
  return (texel, x, y) => {
    const { piece, localY } = locateSlat(y, x);
    const streak = sampleStreaks(y + piece.offsetX, localY + piece.offsetY);
    const fibers = sampleFibers(y + piece.offsetX, localY + piece.offsetY + 2.5 * streak);
    const inset = 15.5 - Math.abs(localY);
    texel.pickColor(palette, 0.25 + 0.5 * piece.tone + 0.15 * streak);
    texel.adjustBrightness(0.15 * fibers);
    texel.mixColor(feltColor, 1 - smoothstep(inset, -1.2, 0.8));
    texel.height = 10 * smoothstep(inset, -3.5, 2.5) + 0.03 * fibers;
  };
};

export const LAP_SIDING: Material = (tileSize) => {
  const locateBoard = createCourseLayout(tileSize, {
    courseHeights: drawLengths(16),
    getPieceLengths: () => [1],
  });
  const sampleGrain = createWoodGrain(tileSize, 6.5, 0);
  const sampleBow = createNoise(tileSize, 130, { aspectRatio: 4, octaveCount: 3, persistence: 0.4 });
  const [paintColor] = parseColors('#97a4aa');
  return (texel, x, y) => {
    const position = locateBoard(x, y + 0.7 * sampleBow(x, y));
    const { piece, localX, localY, width, height } = position;
    const bow = sampleBow(x + piece.offsetX, localY + piece.offsetY);
    const grain = 3.2 * sampleGrain(position).figure;
    const buttJoint = piece.wear ** 2 * computeFalloff(width / 2 - Math.abs(localX), 1.8);
    const depthBelowLap = localY + height / 2;
    const lapShadow =
      computeFalloff(depthBelowLap, 17 + 2 * bow) * 0.25 + 0.12 * Math.exp(-depthBelowLap / 45);
    const lowerEdge = smoothstep(height - depthBelowLap, 0, 4.5);
    texel.color.copy(paintColor);
    texel.adjustBrightness(
      0.018 * piece.brightness + 0.018 * grain + 0.012 * bow - 0.4 * buttJoint - lapShadow,
    );
    texel.adjustBrightness(0.14 * computeFalloff(height - depthBelowLap - 7, 3));
    texel.height = (depthBelowLap / height) * (13 + 0.7 * bow) * lowerEdge + 0.15 * grain - buttJoint;
  };
};

export const BOARD_AND_BATTEN: Material = (tileSize) => {
  const locateBay = createCourseLayout(tileSize, createGridCourses(1, 8));
  const sampleGrain = createNoise(tileSize, 12, { aspectRatio: 18, persistence: 0.9 });
  const sampleBow = createNoise(tileSize, 120, { aspectRatio: 5, octaveCount: 3, persistence: 0.45 });
  const sampleSawMarks = createNoise(tileSize, 5, { aspectRatio: 6 });
  const [paintColor] = parseColors('#e7e4dc');
  return (texel, x, y) => {
    const bay = locateBay(y, x);
    const battenX = bay.localY + 0.5 * sampleBow(y, bay.piece.offsetY);
    const battenInset = 30 - Math.abs(battenX);
    const { piece } = battenInset > 0 ? bay : locateBay(y, x + bay.height * 2.5);
    const bow = sampleBow(y + piece.offsetX, x + piece.offsetY);
    const grain = sampleGrain(y + piece.offsetX, x + piece.offsetY + 7 * bow);
    const battenCoverage = smoothstep(battenInset, -2.5, 2.5);
    const contactShadow =
      (1 - battenCoverage) * Math.exp(Math.min(battenInset, 0) / 22) * (battenX > 0 ? 0.16 : 0.08);
    texel.color.copy(paintColor);
    texel.adjustBrightness(
      0.014 * piece.brightness + 0.016 * grain + 0.008 * bow + 0.035 * battenCoverage - contactShadow,
    );
    texel.height = 17 * battenCoverage + 0.24 * grain + 0.5 * bow + 0.05 * sampleSawMarks(x, y);
  };
};

export const CEDAR_SHINGLES: Material = (tileSize) => {
  const locateShingle = createCourseLayout(tileSize, {
    courseHeights: drawLengths(12),
    getPieceLengths: () => drawLengths(13, 0.48),
  });
  const sampleFibers = createNoise(tileSize, 9, { aspectRatio: 1 / 30, persistence: 0.95 });
  const sampleStreaks = createNoise(tileSize, 45, { aspectRatio: 1 / 6, persistence: 0.68 });
  const palette = parseColors('#96714f', '#a57d59', '#b08a65', '#b99773', '#a98d70');
  const sampleSplinters = createNoise(tileSize, 7, { aspectRatio: 1 / 4, persistence: 1.2 });
  const [weatheredColor] = parseColors('#7a7067');
  return (texel, x, y) => {
    // A shingle of the course above may hang past the course line.
    const above = locateShingle(x, y - 12);
    const overhang = 6 + 1.7 * above.piece.tiltY + 0.5 * sampleSplinters(x, 0);
    const isOnUpperShingle = above.localY + 12 < above.height / 2 + overhang;
    const { piece, localX, localY, width, height } = isOnUpperShingle ? above : locateShingle(x, y);
    const depthBelowLap = localY + height / 2 + (isOnUpperShingle ? 12 : 0);
    const noiseY = depthBelowLap + piece.offsetY;
    const streak = sampleStreaks(localX + piece.offsetX, noiseY);
    const fibers = sampleFibers(
      localX + piece.offsetX + 0.015 * piece.tiltX * depthBelowLap + 0.5 * streak,
      noiseY,
    );
    const gap = 1 - smoothstep(width / 2 - Math.abs(localX), 0.2 + piece.wear, 2 + 1.6 * piece.wear);
    const exposure = depthBelowLap / height;
    texel.pickColor(palette, piece.tone + 0.1 * streak);
    texel.mixColor(weatheredColor, 0.55 * smoothstep(exposure + 0.2 * streak + 0.5 * piece.wear, 0.7, 1.8));
    texel.adjustBrightness(
      0.11 * fibers + 0.06 * streak + 0.04 * piece.brightness + 0.07 * sampleSplinters(x, y) - 0.6 * gap,
    );
    texel.height =
      exposure * (12 + 1.3 * piece.protrusion) + 0.012 * piece.tiltX * localX + 0.3 * fibers - 6 * gap;
  };
};

export const BARN_BOARDS: Material = (tileSize) => {
  const locateBoard = createCourseLayout(tileSize, {
    courseHeights: drawLengths(13, 0.25),
    getPieceLengths: () => drawLengths(2, 0.4),
  });
  const sampleGrain = createWoodGrain(tileSize, 5, 0.5);
  const sampleWeathering = createNoise(tileSize, 70, { aspectRatio: 5, persistence: 0.82 });
  const sampleCracks = createNoise(tileSize, 40, { aspectRatio: 30, persistence: 0.4 });
  const palette = parseColors('#7f7062', '#88735e', '#91806b', '#8a8176', '#978e83');
  const [silverColor, knotColor] = parseColors('#aca79f', '#33291f');
  return (texel, x, y) => {
    const position = locateBoard(x, y);
    const { piece, localX, localY, width, height } = position;
    const { figure, streak, knot } = sampleGrain(position);
    const weathering = sampleWeathering(localX + piece.offsetX, localY + piece.offsetY);
    const endDistance = width / 2 - Math.abs(localX);
    const crack =
      computeFalloff(sampleCracks(localX + piece.offsetX, localY + piece.offsetY + 0.5 * weathering), 0.06) *
      smoothstep(computeFalloff(endDistance, 160) * 1.5 - streak, 0.5, 1.4);
    const nailDistance = Math.sqrt(
      (endDistance - 30 - 3 * piece.tiltX) ** 2 + (Math.abs(localY) - height * 0.28) ** 2,
    );
    const gap = 1 - smoothstep(position.edgeDistance + 0.45 * weathering, 0.4, 3.2);
    texel.pickColor(palette, piece.tone + 0.08 * streak);
    texel.mixColor(silverColor, 0.45 * smoothstep(weathering, -0.3, 2.2));
    texel.mixColor(
      knotColor,
      knot + computeFalloff(nailDistance, 3.6) + 0.25 * computeFalloff(nailDistance, 11),
    );
    texel.adjustBrightness(-0.42 * figure + 0.1 * streak + 0.07 * weathering - 1.1 * crack - 1.2 * gap);
    texel.height = lerp(1.1 * piece.protrusion + 0.4 * figure - 1.5 * crack, -6, gap);
  };
};
