import {Skia, type SkRuntimeEffect} from '@shopify/react-native-skia';

// Every shader reads one opaque child, `image`, and works on gamma-encoded values.
const PRELUDE = `
uniform shader image;

float getLuma(float3 color) {
  return dot(color, float3(0.2126, 0.7152, 0.0722));
}

float getMin(float3 color) { return min(color.r, min(color.g, color.b)); }
float getMax(float3 color) { return max(color.r, max(color.g, color.b)); }

// Desaturates just enough to fit 0-1. Clipping one channel would shift the hue.
float3 fitGamut(float3 color) {
  float luma = getLuma(color);
  float3 chroma = color - luma;
  luma = saturate(luma);
  float upperScale = (1.0001 - luma) / max(getMax(chroma), 0.0001);
  float lowerScale = (luma + 0.0001) / max(-getMin(chroma), 0.0001);
  return saturate(luma + chroma * min(1.0, min(upperScale, lowerScale)));
}`;

/** `transformSource` defines `float3 transform(float3 color, float2 position)`. */
const compileEffect = (transformSource: string): SkRuntimeEffect => {
  const effect = Skia.RuntimeEffect.Make(`${PRELUDE}
    ${transformSource}
    half4 main(float2 position) {
      float4 pixel = image.eval(position);
      return half4(transform(pixel.rgb, position) * pixel.a, pixel.a);
    }`);
  if (!effect) {
    throw new Error(`Shader does not compile: ${transformSource}`);
  }
  return effect;
};

const MATRIX_SOURCE = `
uniform float m[20];

float3 applyMatrix(float3 color) {
  return saturate(
    color.r * float3(m[0], m[5], m[10]) +
    color.g * float3(m[1], m[6], m[11]) +
    color.b * float3(m[2], m[7], m[12]) +
    float3(m[4], m[9], m[14]));
}`;

/** Equals `ColorFilter.MakeMatrix`, which a paint can apply only after its shader. */
export const MATRIX_EFFECT = compileEffect(`${MATRIX_SOURCE}
float3 transform(float3 color, float2 position) {
  return applyMatrix(color);
}`);

/** Applies the matrix in linear light. SkSL's `toLinearSrgb` is a no-op on a phone's untagged surfaces. */
export const LINEAR_MATRIX_EFFECT = compileEffect(`${MATRIX_SOURCE}
float3 transform(float3 color, float2 position) {
  float3 light = applyMatrix(mix(
    color / 12.92,
    pow((color + 0.055) / 1.055, float3(2.4)),
    step(0.04045, color)));
  return mix(
    light * 12.92,
    1.055 * pow(light, float3(1.0 / 2.4)) - 0.055,
    step(0.0031308, light));
}`);

/** The weights peak at 1 for luma 0.2, 0.5 and 0.8, and leave black and white neutral. */
export const TINT_EFFECT = compileEffect(`
uniform float3 shadowOffset;
uniform float3 midOffset;
uniform float3 highlightOffset;

float3 transform(float3 color, float2 position) {
  float light = getLuma(color);
  float dark = 1.0 - light;
  return saturate(color + light * dark * (
    12.2 * dark * dark * dark * shadowOffset +
    16.0 * light * dark * midOffset +
    12.2 * light * light * light * highlightOffset));
}`);

/** Each curve is monotonic over the whole range of its uniform, −1 to 1. */
export const TONE_EFFECT = compileEffect(`
uniform float brightness;
uniform float contrast;
uniform float highlights;
uniform float shadows;

// Changes only the low end of 0-1, with a slope of at least 0.1.
float getToeOffset(float value, float amount) {
  float rest = 1.0 - value;
  return amount * (amount > 0.0 ? 1.7 : 0.9) * value * rest * rest * rest;
}

float2 applyCurve(float2 value) {
  float gain = exp2(1.3 * brightness);
  value = value * gain / (1.0 + (gain - 1.0) * value);
  value *= 1.0 + 0.1 * min(brightness, 0.0);
  return contrast > 0.0
    ? mix(value, smoothstep(0.0, 1.0, value), 0.9 * contrast)
    : mix(value, float2(0.5), -0.35 * contrast);
}

float3 transform(float3 color, float2 position) {
  float luma = getLuma(color);
  float target = luma + getToeOffset(luma, shadows);
  target -= getToeOffset(1.0 - target, -highlights);
  float chromaGain = mix(1.0, (target + 0.01) / (luma + 0.01), 0.7);
  color = fitGamut(target + (color - luma) * chromaGain);

  // Interpolating the middle channel between the curved extremes keeps the hue.
  float2 range = float2(getMin(color), getMax(color));
  float2 curved = applyCurve(range);
  float3 fraction = (color - range.x) / max(range.y - range.x, 0.0001);
  return mix(float3(curved.x), float3(curved.y), fraction);
}`);

export const CHROMA_EFFECT = compileEffect(`
uniform float saturation;
uniform float warmth;

float3 transform(float3 color, float2 position) {
  float luma = getLuma(color);
  // Fading the shift towards white avoids a hard edge around clipped highlights.
  float headroom = 1.0 - pow(luma, 5.0);
  color *= 1.0 + warmth * headroom * float3(0.13, -0.01, -0.18);
  return fitGamut(luma + (color - getLuma(color)) * (1.0 + saturation));
}`);

/** A luma-only unsharp mask, limited to the neighbours' range against halos. Negative blurs. */
export const SHARPNESS_EFFECT = compileEffect(`
uniform float sharpness;
uniform float radius;

float3 transform(float3 color, float2 position) {
  float luma = getLuma(color);
  float2 range = float2(luma);
  float3 sum = color;
  float2 direction = float2(radius, 0.0);
  for (int index = 0; index < 8; index++) {
    float ringScale = mod(float(index), 2.0) < 0.5 ? 0.7 : 1.3;
    float3 neighbor = image.eval(position + direction * ringScale).rgb;
    float neighborLuma = getLuma(neighbor);
    range = float2(min(range.x, neighborLuma), max(range.y, neighborLuma));
    sum += neighbor;
    direction = 0.70711 * float2(direction.x - direction.y, direction.x + direction.y);
  }
  float3 blurred = sum / 9.0;
  float target = luma + 1.2 * sharpness * (luma - getLuma(blurred));
  return sharpness > 0.0
    ? fitGamut(color - luma + clamp(target, range.x - 0.015, range.y + 0.015))
    : mix(color, blurred, -sharpness);
}`);

/** Positive darkens the corners of the region, and negative lightens them. */
export const VIGNETTE_EFFECT = compileEffect(`
uniform float vignette;
uniform float2 origin;
uniform float2 size;

float3 transform(float3 color, float2 position) {
  float2 offset = 2.0 * (position - origin) / size - 1.0;
  float weight = smoothstep(0.4, 1.5, length(offset));
  return mix(color, float3(step(vignette, 0.0)), 0.75 * abs(vignette) * weight);
}`);
