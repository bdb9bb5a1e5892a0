import { Skia } from '@shopify/react-native-skia';

import { renderImage } from '@/drawing/offscreen';
import {
  findColonies,
  type FindColoniesRequest,
} from '@/services/detection/findColonies';

import { buildOutput } from '../../domain/detection/builders';
import { decodePlate } from './decodePlate';

const runModel = jest.fn<Promise<Float32Array>, [Uint8Array]>();

const buildRequest = (photoColor = '#c08040'): FindColoniesRequest => ({
  image: decodePlate(
    renderImage({ width: 400, height: 400 }, 'png', canvas =>
      canvas.clear(Skia.Color(photoColor)),
    ),
  ),
  dish: { x: 0.5, y: 0.5, radius: 0.45 },
  inferenceEngine: { runModel },
});

beforeEach(() => {
  runModel.mockReset().mockResolvedValue(buildOutput([]));
});

describe('findColonies', () => {
  it('passes the pixels to the model in RGBA order', async () => {
    await findColonies(buildRequest('#c08040'));

    expect(runModel.mock.lastCall?.[0].slice(0, 4)).toEqual(
      Uint8Array.of(0xc0, 0x80, 0x40, 0xff),
    );
  });

  it('reports rising progress', async () => {
    const onProgress = jest.fn();

    await findColonies({ ...buildRequest(), onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0.1, 0.35, 0.9]);
  });

  it('declines a dish of too few pixels', async () => {
    const dish = { x: 0.5, y: 0.5, radius: 0.2 };

    await expect(findColonies({ ...buildRequest(), dish })).resolves.toEqual({
      status: 'declined',
      reason: 'dish-too-small',
    });
  });

  it.each([
    ['black', 'too-dark'],
    ['white', 'overexposed'],
  ])('declines a %s photo as %s', async (photoColor, reason) => {
    await expect(findColonies(buildRequest(photoColor))).resolves.toEqual({
      status: 'declined',
      reason,
    });
  });

  it('rejects when the model fails', async () => {
    runModel.mockRejectedValue(new Error('Out of memory'));

    await expect(findColonies(buildRequest())).rejects.toThrow('Out of memory');
  });

  it('does not read an image that is disposed after an abort', async () => {
    const controller = new AbortController();
    const request = buildRequest();

    const result = findColonies({ ...request, signal: controller.signal });
    controller.abort();
    request.image.dispose();

    await expect(result).rejects.toThrow('aborted');
  });

  it('discards the output after an abort during inference', async () => {
    const controller = new AbortController();
    runModel.mockImplementation(async () => {
      controller.abort();
      return buildOutput([]);
    });

    await expect(
      findColonies({ ...buildRequest(), signal: controller.signal }),
    ).rejects.toThrow('aborted');
  });
});
