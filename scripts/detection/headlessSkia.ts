/**
 * Skia's headless build under the exports of its React Native entry point.
 * `tsconfig.headless.json` maps the package to this file. Import it only after
 * `LoadSkiaWeb` has resolved.
 */
import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';

export {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
} from '@shopify/react-native-skia/lib/commonjs/headless';

export const { Skia } = getSkiaExports();
