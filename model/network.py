"""A U-Net that predicts a colony centre heatmap and colony diameters at half resolution."""

from itertools import pairwise

import torch
from torch import Tensor, nn
from torch.nn import functional

STEM_CHANNEL_COUNT = 8
# One entry per level, at strides 4, 8, 16, 32 and 64.
CHANNEL_COUNTS = (24, 32, 48, 64, 80)
RESIDUAL_LAYER_COUNTS = (1, 1, 2, 2, 2)
CONTRAST_GAIN = 16


class ConvLayer(nn.Module):
    """Convolution, batch normalization and an optional ReLU."""

    def __init__(
        self, input_count: int, output_count: int, kernel_size: int = 3, stride: int = 1
    ) -> None:
        super().__init__()
        padding = (kernel_size - 1) // 2
        self.conv = nn.Conv2d(input_count, output_count, kernel_size, stride, padding, bias=False)
        self.norm = nn.BatchNorm2d(output_count, momentum=0.02)
        self.has_relu = kernel_size > 1

    def compute_kernel(self) -> Tensor:
        """Return the convolution kernel."""
        return self.conv.weight

    def forward(self, features: Tensor) -> Tensor:
        """Apply the layer."""
        kernel = self.compute_kernel()
        output = self.norm(
            functional.conv2d(features, kernel, None, self.conv.stride, self.conv.padding)
        )
        return functional.relu(output) if self.has_relu else output


class StemLayer(ConvLayer):
    """The first layer, biased towards edges so that the agar colour does not dominate."""

    def compute_kernel(self) -> Tensor:
        """Return the kernel with most of its response to a uniform colour removed."""
        return self.conv.weight - 0.9 * self.conv.weight.mean(dim=(2, 3), keepdim=True)


class EncoderLevel(nn.Module):
    """Halves the resolution, then applies residual layers."""

    def __init__(self, input_count: int, output_count: int, residual_layer_count: int) -> None:
        super().__init__()
        self.downsample = ConvLayer(input_count, output_count, stride=2)
        self.residuals = nn.ModuleList(
            ConvLayer(output_count, output_count) for _ in range(residual_layer_count)
        )

    def forward(self, features: Tensor) -> Tensor:
        """Apply the level."""
        features = self.downsample(features)
        for layer in self.residuals:
            features = features + layer(features)
        return features


class DecoderLevel(nn.Module):
    """Doubles the resolution and merges the encoder's skip connection."""

    def __init__(self, input_count: int, output_count: int) -> None:
        super().__init__()
        self.projection = ConvLayer(input_count, output_count, kernel_size=1)
        self.merge = ConvLayer(output_count, output_count)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        """Apply the level."""
        upsampled = functional.interpolate(
            self.projection(features), scale_factor=2, mode="bilinear"
        )
        return self.merge(upsampled + skip)


def compute_local_contrast(images: Tensor) -> Tensor:
    """Return the amplified difference from the local mean at stride 4, for faint colonies."""
    pooled = functional.avg_pool2d(images, 4)
    mean = functional.avg_pool2d(functional.avg_pool2d(pooled, 8), 5, 1, 2, count_include_pad=False)
    background = functional.interpolate(mean, scale_factor=8, mode="bilinear")
    return torch.tanh(CONTRAST_GAIN * (pooled - background))


class ColonyDetector(nn.Module):
    """Maps RGB images (0 to 1) to two planes: centre logit and log diameter in input pixels."""

    def __init__(self) -> None:
        super().__init__()
        self.stem = StemLayer(3, STEM_CHANNEL_COUNT, kernel_size=4, stride=2)
        self.contrast_projection = ConvLayer(3, CHANNEL_COUNTS[0], kernel_size=1)
        input_counts = (STEM_CHANNEL_COUNT, *CHANNEL_COUNTS[:-1])
        self.encoder = nn.ModuleList(
            map(EncoderLevel, input_counts, CHANNEL_COUNTS, RESIDUAL_LAYER_COUNTS)
        )
        self.decoder = nn.ModuleList(DecoderLevel(*pair) for pair in pairwise(CHANNEL_COUNTS[::-1]))
        self.head = nn.Conv2d(CHANNEL_COUNTS[0], 8, kernel_size=1)
        # Priors: centres are rare, and a typical colony is about 15 pixels wide.
        self.head.bias.data = torch.tensor([-4.0, 2.7]).repeat_interleave(4)

    def forward(self, images: Tensor) -> Tensor:
        """Apply the network. The height and width of `images` are multiples of 64."""
        first_level, *other_levels = self.encoder
        features = first_level(self.stem(images))
        features = features + self.contrast_projection(compute_local_contrast(images))
        skips = []
        for level in other_levels:
            skips.append(features)
            features = level(features)
        for level in self.decoder:
            features = level(features, skips.pop())
        return functional.pixel_shuffle(self.head(features), 2)
