const IDENTITY_COLOR_MATRIX = [
  1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0,
];

// Skia's color filters know only the sRGB curve. This covers the rest, such as Adobe RGB's.
// The matrices are uploaded row-major, so vectors multiply from the left.
const CONVERSION_SKSL = `
uniform shader image;
uniform float3x3 adjustment;
uniform float adjustmentOffset;
uniform float4 sourceGABE;
uniform float3 sourceCDF;
uniform float3x3 gamut;
uniform float4 targetGABE;
uniform float3 targetCDF;

float3 decode(float3 value, float4 gabe, float3 cdf) {
  float3 curve = pow(max(gabe.y * value + gabe.z, 0.0), gabe.xxx) + gabe.w;
  return mix(cdf.x * value + cdf.z, curve, step(cdf.y, value));
}

float3 encode(float3 value, float4 gabe, float3 cdf) {
  float3 curve = (pow(max(value - gabe.w, 0.0), 1.0 / gabe.xxx) - gabe.z) / gabe.y;
  float3 line = saturate((value - cdf.z) / max(cdf.x, 1e-4));
  return mix(line, curve, step(cdf.x * cdf.y + cdf.z, value));
}

half4 main(float2 position) {
  float4 color = unpremul(image.eval(position));
  float3 adjusted = saturate(color.rgb * adjustment + adjustmentOffset);
  float3 converted = saturate(decode(adjusted, sourceGABE, sourceCDF) * gamut);
  return half4(saturate(encode(converted, targetGABE, targetCDF)) * color.a, color.a);
}`;

function listTransferUniforms({ g, a, b, c, d, e, f }) {
  "worklet";
  return [g, a, b, e, c, d, f];
}

function createConversionShader(context, imageShader, colorEffects) {
  "worklet";
  const { Skia, track } = context;
  const { sourceTransfer, matrix, targetTransfer } = colorEffects.conversion;
  const colorMatrix = colorEffects.colorMatrix ?? IDENTITY_COLOR_MATRIX;
  const uniforms = [
    ...[0, 5, 10].flatMap((start) => colorMatrix.slice(start, start + 3)),
    colorMatrix[4],
    ...listTransferUniforms(sourceTransfer),
    ...matrix,
    ...listTransferUniforms(targetTransfer),
  ];
  const effect = track(Skia.RuntimeEffect.Make(CONVERSION_SKSL));
  return track(effect.makeShaderWithChildren(uniforms, [imageShader]));
}

function toColorMatrix(matrix) {
  "worklet";
  const colorRows = [0, 3, 6].flatMap((start) => [
    ...matrix.slice(start, start + 3),
    0,
    0,
  ]);
  return [...colorRows, 0, 0, 0, 1, 0];
}

function createColorFilter({ Skia, track }, { colorMatrix, conversion }) {
  "worklet";
  const factory = Skia.ColorFilter;
  const stages = colorMatrix ? [factory.MakeMatrix(colorMatrix)] : [];
  if (conversion) {
    stages.push(
      factory.MakeSRGBToLinearGamma(),
      factory.MakeMatrix(toColorMatrix(conversion.matrix)),
      factory.MakeLinearToSRGBGamma(),
    );
  }
  return stages
    .map(track)
    .reduce((inner, outer) => track(factory.MakeCompose(outer, inner)));
}

export function needsConversionShader({ conversion }) {
  "worklet";
  return Boolean(conversion) && !conversion.hasSrgbTransfers;
}

/**
 * A paint that draws `imageShader` with `colorEffects`: first `colorMatrix`, then `conversion`.
 * In that order the adjustment is the same whether or not an export keeps the photo's profile.
 */
export function createImagePaint(context, imageShader, colorEffects) {
  "worklet";
  const paint = context.track(context.Skia.Paint());
  paint.setAntiAlias(false);
  paint.setAlphaf(colorEffects.opacity ?? 1);
  if (needsConversionShader(colorEffects)) {
    paint.setShader(createConversionShader(context, imageShader, colorEffects));
    return paint;
  }
  paint.setShader(imageShader);
  if (colorEffects.colorMatrix || colorEffects.conversion) {
    paint.setColorFilter(createColorFilter(context, colorEffects));
  }
  return paint;
}
