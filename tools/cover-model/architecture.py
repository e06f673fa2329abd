"""The layers of the cover model, shared by fitting and export."""

from dataclasses import dataclass

# These two equal the constants in recognition/cover/model.ts.
VIEW_SIDE = 160
EMBEDDING_LENGTH = 512


@dataclass(frozen=True)
class Convolution:
    """A convolution with a bias, followed by ReLU6 unless it is linear."""

    input_count: int
    output_count: int
    kernel_side: int = 1
    stride: int = 1
    is_depthwise: bool = False
    is_linear: bool = False


Block = list[Convolution]


def create_block(input_count: int, output_count: int, stride: int = 1) -> Block:
    """Return a MobileNetV2 inverted bottleneck."""
    width = input_count * 6
    return [
        Convolution(input_count, width),
        Convolution(width, width, 3, stride, is_depthwise=True),
        Convolution(width, output_count, is_linear=True),
    ]


def has_shortcut(block: Block) -> bool:
    """Return whether the input of `block` is added to its output."""
    return block[0].input_count == block[-1].output_count and all(
        convolution.stride == 1 for convolution in block
    )


# MobileNetV2 blocks 0 to 9, whose output is a 10 x 10 grid of 64 channels.
BACKBONE = [
    [
        Convolution(3, 32, kernel_side=3, stride=2),
        Convolution(32, 32, kernel_side=3, is_depthwise=True),
        Convolution(32, 16, is_linear=True),
    ],
    create_block(16, 24, stride=2),
    create_block(24, 24),
    create_block(24, 32, stride=2),
    *[create_block(32, 32)] * 2,
    create_block(32, 64, stride=2),
    *[create_block(64, 64)] * 3,
]
