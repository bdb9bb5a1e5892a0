import { FILL_PATH, STROKE_PATH, STROKE_WIDTH, VIEWPORT_SIZE } from './logo';

/** `color` is a hex color or an Android resource reference. */
export const renderVectorDrawable = (color: string): string =>
  `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from scripts/icons/logo.ts by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${VIEWPORT_SIZE}dp"
    android:height="${VIEWPORT_SIZE}dp"
    android:viewportWidth="${VIEWPORT_SIZE}"
    android:viewportHeight="${VIEWPORT_SIZE}">
    <path
        android:fillColor="${color}"
        android:pathData="${FILL_PATH}" />
    <path
        android:strokeColor="${color}"
        android:strokeLineCap="round"
        android:strokeWidth="${STROKE_WIDTH}"
        android:pathData="${STROKE_PATH}" />
</vector>
`;
