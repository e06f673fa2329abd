"""Fits the projection from backbone features to embeddings, on generated art."""

import argparse
import itertools
import random
from collections.abc import Mapping
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from architecture import BACKBONE, EMBEDDING_LENGTH, has_shortcut
from art import create_banks, generate_art
from scenes import render_scenes

BATCH_SIZE = 8
BANK_SIZE = 512
SCENES_PER_COVER = 2
# A share of the mean eigenvalue, added to each before whitening.
SHRINKAGE = 0.3
EIGENVALUE_EXPONENT = -0.35


def run_backbone(views: Tensor, weights: Mapping[str, Tensor]) -> Tensor:
    features = (views * 2 - 1).contiguous(memory_format=torch.channels_last)
    layer_indexes = itertools.count()
    for block in BACKBONE:
        output = features
        for layer in block:
            index = next(layer_indexes)
            output = functional.conv2d(
                output,
                weights[f"kernel_{index}"],
                weights[f"bias_{index}"],
                layer.stride,
                padding=layer.kernel_side // 2,
                groups=layer.input_count if layer.is_depthwise else 1,
            )
            output = output if layer.is_linear else output.clamp_(0, 6)
        features = features + output if has_shortcut(block) else output
    return features


def extract_grids(images: Tensor, weights: Mapping[str, Tensor]) -> Tensor:
    """Return the unit-length 5 x 5 feature grid of each quarter turn of each image."""
    grids = []
    for image in images:
        turned = torch.stack([image.rot90(count, (1, 2)) for count in range(4)])
        pooled = functional.avg_pool2d(run_backbone(turned, weights), 2)
        grids.append(pooled.permute(0, 2, 3, 1).flatten(1))
    return functional.normalize(torch.cat(grids))


def generate_samples(
    cover_count: int, weights: Mapping[str, Tensor]
) -> tuple[Tensor, Tensor]:
    """Return the grids of clean covers, and how those of their scenes differ."""
    banks = create_banks(BANK_SIZE)
    covers, differences = [], []
    for _ in range(cover_count // BATCH_SIZE):
        art = generate_art(banks, BATCH_SIZE)
        covers.append(extract_grids(art, weights))
        for _ in range(SCENES_PER_COVER):
            scenes = render_scenes(banks, art)
            differences.append(extract_grids(scenes, weights) - covers[-1])
    return torch.cat(covers), torch.cat(differences)


def decompose_scatter(rows: Tensor) -> tuple[Tensor, Tensor]:
    """Return the eigenvalues, ascending, and eigenvectors of the second moment."""
    values, vectors = torch.linalg.eigh(rows.T @ rows / len(rows))
    return values, vectors


def fit_projection(centered_covers: Tensor, differences: Tensor) -> Tensor:
    """Return a matrix that keeps what tells covers apart and drops the rest."""
    values, vectors = decompose_scatter(differences)
    whitening = vectors / (values + SHRINKAGE * values.mean()).sqrt()
    values, vectors = decompose_scatter(centered_covers @ whitening)
    components = vectors * values.clamp(min=1e-9) ** EIGENVALUE_EXPONENT
    # A rotation evens out the variance, so that every sign bit carries as much.
    rotation: Tensor = torch.linalg.qr(
        torch.randn(EMBEDDING_LENGTH, EMBEDDING_LENGTH)
    ).Q
    return whitening @ components[:, -EMBEDDING_LENGTH:] @ rotation


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("backbone", type=Path, help="from extract_backbone.py")
    parser.add_argument("output", type=Path, help="the .npz file to write")
    parser.add_argument("--cover-count", type=int, default=1200)
    arguments = parser.parse_args()

    random.seed(0)
    torch.manual_seed(0)
    backbone = dict(np.load(arguments.backbone))
    weights = {name: torch.tensor(values) for name, values in backbone.items()}
    covers, differences = generate_samples(arguments.cover_count, weights)
    mean = covers.mean(0)
    projection = fit_projection(covers - mean, differences)
    np.savez(arguments.output, mean=mean, projection=projection, **backbone)


if __name__ == "__main__":
    main()
