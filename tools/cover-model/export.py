"""Converts fitted weights to a TFLite model with float16 weights."""

import argparse
import itertools
from collections.abc import Mapping
from pathlib import Path

import numpy as np
import tensorflow as tf
from numpy.typing import NDArray

from architecture import BACKBONE, VIEW_SIDE, Convolution, has_shortcut

Weights = Mapping[str, NDArray[np.float32]]


def apply_convolution(
    features: tf.Tensor, layer: Convolution, weights: Weights, index: int
) -> tf.Tensor:
    kernel = weights[f"kernel_{index}"]
    padding = "SAME"
    if layer.stride > 1:
        # PyTorch pads both sides, where SAME would pad only the right and bottom.
        features = tf.pad(features, [[0, 0], [1, 1], [1, 1], [0, 0]])
        padding = "VALID"
    strides = [1, layer.stride, layer.stride, 1]
    if layer.is_depthwise:
        kernel = kernel.transpose(2, 3, 0, 1)
        features = tf.nn.depthwise_conv2d(features, kernel, strides, padding)
    else:
        features = tf.nn.conv2d(
            features, kernel.transpose(2, 3, 1, 0), strides, padding
        )
    features = tf.nn.bias_add(features, weights[f"bias_{index}"])
    return features if layer.is_linear else tf.nn.relu6(features)


def embed_view(view: tf.Tensor, weights: Weights) -> tf.Tensor:
    features = view * (2 / 255) - 1
    layer_indexes = itertools.count()
    for block in BACKBONE:
        output = features
        for layer in block:
            output = apply_convolution(output, layer, weights, next(layer_indexes))
        features = features + output if has_shortcut(block) else output

    grid = tf.reshape(tf.nn.avg_pool2d(features, 2, 2, "VALID"), [1, -1])
    centered = tf.nn.l2_normalize(grid, axis=1) - weights["mean"]
    return tf.nn.l2_normalize(tf.matmul(centered, weights["projection"]), axis=1)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("weights", type=Path, help="from fit.py")
    parser.add_argument("output", type=Path, help="the .tflite file to write")
    arguments = parser.parse_args()

    weights = dict(np.load(arguments.weights))
    function = tf.function(lambda view: embed_view(view, weights), autograph=False)
    view_spec = tf.TensorSpec([1, VIEW_SIDE, VIEW_SIDE, 3], tf.float32)
    converter = tf.lite.TFLiteConverter.from_concrete_functions(
        [function.get_concrete_function(view_spec)]
    )
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    arguments.output.write_bytes(converter.convert())


if __name__ == "__main__":
    main()
