/**
 * Returns the base64 of a grey photo with one red dot at `target`. Speckles give
 * it the file size of a real photo.
 */
export const createTargetPhoto = async (
  page,
  { width, height, target, mimeType = 'image/jpeg', speckleCount = 0 },
) => {
  const dataUrl = await page.evaluate(
    options => {
      const canvas = Object.assign(
        document.createElement('canvas'),
        options.size,
      );
      const context = canvas.getContext('2d');
      context.fillStyle = '#777';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.fillStyle = '#999';
      for (let index = 0; index < options.speckleCount; index++) {
        context.fillRect(
          Math.random() * canvas.width,
          Math.random() * canvas.height,
          3,
          3,
        );
      }
      context.fillStyle = '#f00';
      context.arc(
        options.target.x * canvas.width,
        options.target.y * canvas.height,
        canvas.width / 80,
        0,
        2 * Math.PI,
      );
      context.fill();
      return canvas.toDataURL(options.mimeType);
    },
    { size: { width, height }, target, mimeType, speckleCount },
  );
  return dataUrl.split(',')[1];
};

/** The centre and area of the red dot in a screenshot of `page`. */
export const locateTarget = async page =>
  page.evaluate(
    async base64 => {
      const response = await fetch(`data:image/png;base64,${base64}`);
      const bitmap = await createImageBitmap(await response.blob());
      const context = new OffscreenCanvas(
        bitmap.width,
        bitmap.height,
      ).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const { data, width } = context.getImageData(
        0,
        0,
        bitmap.width,
        bitmap.height,
      );
      const totals = { x: 0, y: 0, area: 0 };
      for (let index = 0; index < data.length / 4; index++) {
        if (data[4 * index] > 220 && data[4 * index + 1] < 50) {
          totals.x += (index % width) + 0.5;
          totals.y += Math.floor(index / width) + 0.5;
          totals.area++;
        }
      }
      return {
        x: totals.x / totals.area,
        y: totals.y / totals.area,
        area: totals.area,
      };
    },
    (await page.screenshot()).toString('base64'),
  );
