// 3×3 matrices as row-major arrays of nine numbers.

export function multiplyMatrices(left, right) {
  "worklet";
  return left.map((_, index) => {
    const column = index % 3;
    const rowStart = index - column;
    return (
      left[rowStart] * right[column] +
      left[rowStart + 1] * right[column + 3] +
      left[rowStart + 2] * right[column + 6]
    );
  });
}

export function transformVector(matrix, [x, y, z]) {
  "worklet";
  return [0, 3, 6].map(
    (start) =>
      matrix[start] * x + matrix[start + 1] * y + matrix[start + 2] * z,
  );
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]) {
  "worklet";
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

/** The matrix that maps the pixels of `image` onto `rect`. */
export function getImageToRectMatrix(image, rect) {
  "worklet";
  const scaleX = rect.width / image.width();
  const scaleY = rect.height / image.height();
  return [scaleX, 0, rect.x, 0, scaleY, rect.y, 0, 0, 1];
}
