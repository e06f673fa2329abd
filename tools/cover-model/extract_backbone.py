"""Reads the MobileNetV2 weights out of the @mediapipe/objectron package."""

import argparse
import hashlib
from pathlib import Path

import numpy as np
from tensorflow.lite.python import schema_py_generated as schema

from architecture import BACKBONE

MODEL_OFFSET = 184
MODEL_BYTE_COUNT = 9_987_728
MODEL_SHA256 = "d0a5255bf8c4f5a0bc4240741a76c41d5e939f7655078f945f50ab53a9375da6"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "assets", type=Path, help="objectron_solution_packed_assets.data"
    )
    parser.add_argument("output", type=Path, help="the .npz file to write")
    arguments = parser.parse_args()

    content = arguments.assets.read_bytes()[MODEL_OFFSET:][:MODEL_BYTE_COUNT]
    digest = hashlib.sha256(content).hexdigest()
    if digest != MODEL_SHA256:
        parser.error(f"model SHA-256 must be {MODEL_SHA256}, received {digest}")

    model = schema.ModelT.InitFromPackedBuf(content, 0)
    graph = model.subgraphs[0]
    # Each float16 constant has a DEQUANTIZE operator, the only kind with one input.
    constants = {
        operator.outputs[0]: graph.tensors[operator.inputs[0]]
        for operator in graph.operators
        if len(operator.inputs) == 1
    }
    convolutions = [op for op in graph.operators if len(op.inputs) == 3]
    layers = [layer for block in BACKBONE for layer in block]
    weights = {}
    for index, (layer, operator) in enumerate(zip(layers, convolutions, strict=False)):
        kernel, bias = (
            np.frombuffer(model.buffers[tensor.buffer].data, np.float16)
            .reshape(tensor.shape)
            .astype(np.float32)
            for tensor in (constants[operator.inputs[1]], constants[operator.inputs[2]])
        )
        # PyTorch orders a kernel as (output, input, row, column).
        axes = (3, 0, 1, 2) if layer.is_depthwise else (0, 3, 1, 2)
        weights[f"kernel_{index}"] = kernel.transpose(axes)
        weights[f"bias_{index}"] = bias
    np.savez(arguments.output, allow_pickle=False, **weights)


if __name__ == "__main__":
    main()
