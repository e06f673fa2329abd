"""Draws where a sleeve lies. Corners are (count, 4, 2), clockwise, from -1 to 1."""

import torch
from torch import Tensor

from sampling import draw_uniform, get_coordinates


def get_square() -> Tensor:
    return torch.tensor([[[-1.0, -1.0], [1.0, -1.0], [1.0, 1.0], [-1.0, 1.0]]])


def draw_corners(count: int, max_error: float) -> Tensor:
    """Return the corners of a sleeve in a view that is off by up to `max_error`."""
    error = draw_uniform(count, 0.1, 1)[:, 0] * max_error * 2
    scale = (torch.randn(count, 1, 2) + torch.randn(count, 1, 1)) * error * 0.5
    offsets = (torch.randn(count, 4, 2) + torch.randn(count, 1, 2)) * error * 0.6
    return get_square() * scale.exp() + offsets.clamp(-0.5, 0.5)


def get_sleeve_coordinates(corners: Tensor, side: int) -> tuple[Tensor, Tensor]:
    """Return the position of each pixel on the sleeve, whose edges are at -1 and 1."""
    homogeneous = torch.cat([corners, torch.ones(len(corners), 4, 1)], dim=2)
    square = torch.cat([get_square(), torch.ones(1, 4, 1)], dim=2)
    homography = get_basis(square) @ torch.linalg.inv_ex(get_basis(homogeneous))[0]
    x, y = get_coordinates(side)
    columns = homography.view(-1, 3, 3, 1, 1).unbind(2)
    u, v, w = (columns[0] * x + columns[1] * y + columns[2]).split(1, dim=1)
    w = w.clamp(min=1e-3)
    return (u / w).clamp(-9, 9), (v / w).clamp(-9, 9)


def get_basis(points: Tensor) -> Tensor:
    """Return the matrix that maps the projective basis to four `points`."""
    first_three = points[:, :3].transpose(1, 2)
    weights: Tensor = torch.linalg.inv_ex(first_three)[0] @ points[:, 3:].mT
    return first_three * weights.mT
