import { defineShader } from '../runtime-effect';

// Positions are image pixels, and `cellSize` is one pixel of the working copy. The `guide` image holds
// the blurred selection in red, its straight edges in green and the barriers in blue.
// Color distances are in log units; the limits were chosen by painting real photos navy.
const COMMON_SKSL = `
uniform shader photo;
uniform shader guide;
uniform float cellSize;

float3 convertToLogColor(float3 color) {
  float3 logarithm = log(color + 0.14);
  return float3(
    dot(logarithm, float3(0.25, 0.5, 0.25)),
    dot(logarithm, float3(0.7, 0.0, -0.7)),
    dot(logarithm, float3(-0.6, 1.2, -0.6)));
}
`;

/**
 * Summarizes the neighborhood of each position. With `isColorPass`, the output is the color of the nearest
 * wall. Otherwise it is the wall's own variation, the contrast of everything else, and the wall's proximity.
 */
export const createNeighborhoodShader = defineShader(`${COMMON_SKSL}
uniform float isColorPass;

const int SAMPLE_COUNT = 24;
const float MAX_RADIUS = 9.0;
// A rotation by the golden angle spreads the samples evenly.
const float2x2 ROTATION = float2x2(-0.737369, 0.675490, -0.675490, -0.737369);

half4 main(float2 position) {
  float4 wallSum = float4(0.0, 0.0, 0.0, 1e-9);
  float4 otherSum = wallSum;
  float2 squaredSums = float2(0.0);
  float proximity = 0.0;
  float2 direction = float2(cellSize, 0.0);
  for (int index = 0; index < SAMPLE_COUNT; index++) {
    float radius = MAX_RADIUS * float(index + 1) / float(SAMPLE_COUNT);
    direction = ROTATION * direction;
    float2 samplePosition = position + radius * direction;
    float3 color = photo.eval(samplePosition).rgb;
    float selection = guide.eval(samplePosition).r;
    // The eighth power leaves out mixed pixels near the outline.
    float2 weights = float2(selection, 1.0 - selection);
    weights *= weights;
    weights *= weights / (1.0 + radius * radius / 4.0);
    weights *= weights;
    wallSum += weights.x * float4(color, 1.0);
    otherSum += weights.y * float4(color, 1.0);
    squaredSums += weights * dot(color, color);
    proximity += selection / float(SAMPLE_COUNT);
  }
  float3 wall = wallSum.rgb / wallSum.a;
  float3 other = otherSum.rgb / otherSum.a;
  float2 squaredDistances = squaredSums / float2(wallSum.a, otherSum.a) + dot(wall, wall) - 2.0 * float2(dot(wall, wall), dot(wall, other));
  float2 distances = sqrt(max(squaredDistances, 0.0)) / length(wall + 0.14);
  return half4(mix(saturate(float3(distances, proximity)), wall, isColorPass), 1.0);
}`);

/** Outputs the coverage of each pixel: from its color where the wall stands out, and from the outline elsewhere. */
export const createMattingShader = defineShader(`${COMMON_SKSL}
uniform shader wallColor;
uniform shader statistics;
uniform float pixelSize;

const float2x2 ROTATION = float2x2(0.5, 0.866025, -0.866025, 0.5);

// Deep inside the outline only a clearly different color is an object; outside it, only a close match is wall.
float estimateWallFraction(float2 position, float depth, float variation) {
  float interior = smoothstep(0.0, 2.0, depth);
  float3 wall = convertToLogColor(wallColor.eval(position).rgb);
  float3 difference = convertToLogColor(photo.eval(position).rgb) - wall;
  // A darker pixel is often a contact shadow.
  float3 channelWeights = float3(difference.x < 0.0 ? mix(0.65, 0.3, interior) : 1.0, 1.0, 1.0);
  float ownDistance = length(channelWeights * difference);
  float tolerance = mix(0.12, 0.35, interior) + mix(1.0, 8.0, interior) * variation;
  float adjacency = smoothstep(-2.0, -0.7, depth);
  // Trim is usually lighter than its wall.
  tolerance *= mix(0.4, 1.0, difference.x > 0.0 ? smoothstep(-0.3, 0.5, depth) : adjacency);
  float fraction = 1.0;
  if (ownDistance > 0.3 * tolerance) {
    // A mixed pixel lies between the most and the least wall-like colors around it.
    float2 distanceRange = float2(ownDistance, max(ownDistance, tolerance));
    float2 offset = float2(max(1.5 * pixelSize, 0.6 * cellSize), 0.0);
    for (int index = 0; index < 6; index++) {
      offset = ROTATION * offset;
      float sampleDistance = length(channelWeights * (convertToLogColor(photo.eval(position + offset).rgb) - wall));
      distanceRange = float2(min(distanceRange.x, sampleDistance), max(distanceRange.y, sampleDistance));
    }
    // Away from the outline the match must be closer, or the lightest part of any pattern would count as wall.
    float maxDistance = max(tolerance, mix(0.25, 0.5, adjacency) * distanceRange.y);
    float wallPresence = 1.0 - smoothstep(0.5, 0.6, distanceRange.x / maxDistance);
    fraction = wallPresence * saturate((0.85 - ownDistance / distanceRange.y) / 0.4);
  }
  return fraction;
}

half4 main(float2 position) {
  float3 guideSample = guide.eval(position).rgb;
  float3 neighborhood = statistics.eval(position).rgb;
  float variation = neighborhood.r;
  // The logit approximately inverts the guide's Gaussian blur: cells from the outline, positive inside.
  float depth = 0.6 * log((guideSample.r + 0.004) / (1.004 - guideSample.r));
  float outlineCoverage = saturate(0.5 + depth * cellSize / (1.5 * pixelSize));

  // Wall-colored pixels outside the outline count only beside a contrasting object, and reach far only
  // where the outline is irregular, as around leaves, and the wall is uniform enough to recognize by color.
  float contrast = smoothstep(0.08, 0.16, neighborhood.g - 1.5 * variation);
  // In a large photo, lens distortion moves a straight edge by several pixels.
  float straightReach = min(0.7, 0.15 * cellSize);
  float farReach = smoothstep(0.0, 0.06, neighborhood.b - 2.0 * variation) * (1.0 - guideSample.g);
  float reach = max(smoothstep(-2.0, 0.0, depth / straightReach), farReach);
  float coverage = max(outlineCoverage, smoothstep(0.4, 0.6, contrast * reach));
  if (coverage > 0.0) coverage *= estimateWallFraction(position, depth, variation);
  return half4(mix(coverage, outlineCoverage, guideSample.b));
}`);
