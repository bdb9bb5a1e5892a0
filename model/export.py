"""Convert trained weights to the `.tflite` file that the app bundles."""

import argparse
from pathlib import Path

import numpy as np
import tensorflow as tf
import torch

from network import CONTRAST_GAIN, ColonyDetector, ConvLayer
from synthesis.dish import simulate_camera
from synthesis.plate import synthesize_tile

# RGBA bytes, so that the app passes Skia's pixels to the model without converting them.
INPUT_SHAPE = (1, 1024, 1024, 4)
MAX_OUTPUT_DIFFERENCE = 0.01


def apply_layer(layer: ConvLayer, features: tf.Tensor, input_scale: float = 1) -> tf.Tensor:
    """Apply `layer` to `features * input_scale`, with batch normalization folded in."""
    scale = layer.norm.weight / (layer.norm.running_var + layer.norm.eps).sqrt()
    bias = (layer.norm.bias - layer.norm.running_mean * scale).numpy()
    kernel = (layer.compute_kernel().permute(2, 3, 1, 0) * scale * input_scale).numpy()
    alpha_channel_count = features.shape[-1] - kernel.shape[2]
    kernel = np.pad(kernel, [(0, 0), (0, 0), (0, alpha_channel_count), (0, 0)])
    padding = [[0, 0], *([size, size] for size in layer.conv.padding), [0, 0]]
    # TensorFlow's "SAME" pads asymmetrically when an odd kernel has a stride of 2.
    is_symmetric = (kernel.shape[0] - layer.conv.stride[0]) % 2 == 0
    if not is_symmetric:
        features = tf.pad(features, padding)
    output = tf.nn.conv2d(features, kernel, layer.conv.stride, "SAME" if is_symmetric else "VALID")
    return tf.nn.relu(output + bias) if layer.has_relu else output + bias


def upsample_features(features: tf.Tensor, factor: int) -> tf.Tensor:
    """Resize `features` bilinearly by `factor`."""
    return tf.image.resize(features, [size * factor for size in features.shape[1:3]])


def apply_network(model: ColonyDetector, pixels: tf.Tensor) -> tf.Tensor:
    """Repeat `ColonyDetector.forward` with TensorFlow operations on NHWC bytes."""
    images = tf.cast(pixels, tf.float32)
    pooled = tf.nn.avg_pool2d(images, 4, 4, "VALID")
    mean = tf.nn.avg_pool2d(tf.nn.avg_pool2d(pooled, 8, 8, "VALID"), 5, 1, "SAME")
    contrast = tf.tanh((pooled - upsample_features(mean, 8)) * (CONTRAST_GAIN / 255))

    features = apply_layer(model.stem, images, input_scale=1 / 255)
    skips: list[tf.Tensor] = []
    for level in model.encoder:
        features = apply_layer(level.downsample, features)
        for layer in level.residuals:
            features += apply_layer(layer, features)
        if not skips:
            features += apply_layer(model.contrast_projection, contrast)
        skips.append(features)
    for level, skip in zip(model.decoder, reversed(skips[:-1]), strict=True):
        upsampled = upsample_features(apply_layer(level.projection, features), 2)
        features = apply_layer(level.merge, upsampled + skip)

    # pixel_shuffle orders channels by (plane, position); depth_to_space by (position, plane).
    order = np.arange(8).reshape(2, 4).T.flatten()
    kernel = model.head.weight[order].permute(2, 3, 1, 0).numpy()
    output = tf.nn.conv2d(features, kernel, 1, "SAME") + model.head.bias[order].numpy()
    return tf.nn.depth_to_space(output, 2)


def verify_conversion(model: ColonyDetector, flatbuffer: bytes) -> None:
    """Raise `ValueError` unless `flatbuffer` and `model` agree on a synthetic plate."""
    rng = np.random.default_rng(0)
    rgb = np.tile(simulate_camera(rng, synthesize_tile(rng)[0]), (1, 2, 2, 1))
    expected = model(torch.from_numpy(rgb).permute(0, 3, 1, 2) / 255).permute(0, 2, 3, 1).numpy()

    interpreter = tf.lite.Interpreter(model_content=flatbuffer)
    interpreter.allocate_tensors()
    interpreter.set_tensor(interpreter.get_input_details()[0]["index"], np.insert(rgb, 3, 255, 3))
    interpreter.invoke()
    actual = interpreter.get_tensor(interpreter.get_output_details()[0]["index"])
    difference = np.abs(actual - expected).max()
    if not difference <= MAX_OUTPUT_DIFFERENCE:
        raise ValueError(f"Output difference {difference} exceeds {MAX_OUTPUT_DIFFERENCE}")


def main() -> None:
    """Parse the command line and export."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("weights_path", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()

    model = ColonyDetector().eval().requires_grad_(False)
    model.load_state_dict(torch.load(arguments.weights_path, map_location="cpu"))
    function = tf.function(lambda pixels: apply_network(model, pixels), autograph=False)
    graph = function.get_concrete_function(tf.TensorSpec(INPUT_SHAPE, tf.uint8))
    flatbuffer = tf.lite.TFLiteConverter.from_concrete_functions([graph], function).convert()
    verify_conversion(model, flatbuffer)
    arguments.output_path.write_bytes(flatbuffer)


if __name__ == "__main__":
    main()
