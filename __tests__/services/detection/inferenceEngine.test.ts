import { INPUT_BYTE_LENGTH } from '@/domain/detection/modelLayout';
import { createInferenceEngine } from '@/services/detection/inferenceEngine';
import { yieldToEventLoop } from '@/utils/async';

const INPUT = new Uint8Array(INPUT_BYTE_LENGTH);
const OUTPUT = Float32Array.of(1, 2);

const runLoadedModel = async (): Promise<Float32Array> => OUTPUT;

describe('createInferenceEngine', () => {
  it('does not load the model before the first run', () => {
    const loadModel = jest.fn();

    createInferenceEngine(loadModel);

    expect(loadModel).not.toHaveBeenCalled();
  });

  it('loads the model once for several runs', async () => {
    const loadModel = jest.fn().mockResolvedValue(runLoadedModel);
    const engine = createInferenceEngine(loadModel);

    await Promise.all([engine.runModel(INPUT), engine.runModel(INPUT)]);

    expect(loadModel).toHaveBeenCalledTimes(1);
  });

  it('loads again after loading failed', async () => {
    const engine = createInferenceEngine(
      jest
        .fn()
        .mockRejectedValueOnce(new Error('Out of memory'))
        .mockResolvedValue(runLoadedModel),
    );

    await expect(engine.runModel(INPUT)).rejects.toThrow('Out of memory');
    await expect(engine.runModel(INPUT)).resolves.toBe(OUTPUT);
  });

  it('starts a run only after the previous run has ended', async () => {
    const events: string[] = [];
    const engine = createInferenceEngine(async () => async () => {
      events.push('start');
      await yieldToEventLoop();
      events.push('end');
      return OUTPUT;
    });

    await Promise.all([engine.runModel(INPUT), engine.runModel(INPUT)]);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it('rejects an input of another byte length', async () => {
    const engine = createInferenceEngine(async () => runLoadedModel);

    await expect(engine.runModel(new Uint8Array(3))).rejects.toThrow(
      'input.byteLength is 3',
    );
  });
});
