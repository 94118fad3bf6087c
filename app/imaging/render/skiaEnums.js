// The package's entry point imports React Native, which a worker and Node cannot load.
// A test compares these values with the package's own enums.
export const AlphaType = { Opaque: 1, Premul: 2, Unpremul: 3 };
export const BlendMode = { Clear: 0, Src: 1 };
export const BlurStyle = { Outer: 2 };
export const ClipOp = { Difference: 0, Intersect: 1 };
export const ColorType = { RGBA_8888: 4 };
export const FilterMode = { Nearest: 0, Linear: 1 };
export const ImageFormat = { JPEG: 3, PNG: 4 };
export const MipmapMode = { None: 0, Nearest: 1, Linear: 2 };
export const TextAlign = { Left: 0 };
export const TextDirection = { RTL: 0, LTR: 1 };
export const TileMode = { Clamp: 0, Mirror: 2 };
