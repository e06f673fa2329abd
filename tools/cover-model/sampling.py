"""Random tensors and images. Images are (count, channels, side, side) in [0, 1]."""

import math

import torch
from torch import Tensor
from torch.nn import functional


def draw_uniform(count: int, low: float, high: float, channel_count: int = 1) -> Tensor:
    """Return one value for each image and channel, shaped to broadcast."""
    return low + (high - low) * torch.rand(count, channel_count, 1, 1)


def draw_log_uniform(count: int, low: float, high: float) -> Tensor:
    return draw_uniform(count, math.log(low), math.log(high)).exp()


def draw_normal(count: int, deviation: float, channel_count: int = 1) -> Tensor:
    return deviation * torch.randn(count, channel_count, 1, 1)


def draw_flags(count: int, probability: float | Tensor) -> Tensor:
    """Return 1 for each image with `probability`, else 0."""
    return (draw_uniform(count, 0, 1) < probability).float()


def draw_images(bank: Tensor, count: int) -> Tensor:
    return bank[torch.randint(len(bank), (count,))]


def get_coordinates(side: int) -> tuple[Tensor, Tensor]:
    """Return x and y of the pixel centres, from -1 to 1."""
    steps = (torch.arange(side) + 0.5) * 2 / side - 1
    return steps.view(1, 1, 1, side), steps.view(1, 1, side, 1)


def rotate_coordinates(x: Tensor, y: Tensor, angle: Tensor) -> tuple[Tensor, Tensor]:
    return x * angle.cos() + y * angle.sin(), y * angle.cos() - x * angle.sin()


def sample_images(images: Tensor, x: Tensor, y: Tensor) -> Tensor:
    """Interpolate `images` at coordinates, mirroring them beyond -1 and 1."""
    grid = torch.stack(torch.broadcast_tensors(x[:, 0], y[:, 0]), dim=-1)
    return functional.grid_sample(
        images, grid, padding_mode="reflection", align_corners=False
    )


def crop_randomly(
    images: Tensor, side: int, min_extent: float, max_extent: float
) -> Tensor:
    """Return turned and stretched crops that span a random share of each image."""
    count = len(images)
    extent = draw_log_uniform(count, min_extent, max_extent)
    angle = draw_uniform(count, 0, 2 * math.pi) * draw_flags(count, 0.6)
    x, y = rotate_coordinates(*get_coordinates(side), angle)
    stretch = draw_normal(count, 0.3).exp()
    return sample_images(
        images,
        x * extent * stretch + draw_uniform(count, -1, 1),
        y * extent / stretch + draw_uniform(count, -1, 1),
    )


def create_noise_bank(count: int, side: int) -> Tensor:
    """Return fractal noise of unit variance, from grainy to smooth to streaked."""
    frequencies = torch.fft.fftfreq(side)
    stretch = draw_normal(count, 1.2).mul(draw_flags(count, 0.3)).exp()
    radius = torch.hypot(frequencies.view(1, -1) * stretch, frequencies.view(-1, 1))
    amplitude = (radius + 1 / side) ** -draw_uniform(count, 1.0, 3.0)
    spectrum = torch.fft.fft2(torch.randn(count, 1, side, side)) * amplitude
    noise: Tensor = torch.fft.ifft2(spectrum).real
    noise = noise - noise.mean((2, 3), keepdim=True)
    return noise / noise.std((2, 3), keepdim=True)


def draw_colors(hue: Tensor, saturation: Tensor) -> Tensor:
    """Return RGB colours near `hue`. Like print, many are near black or white."""
    count = len(hue)
    phase = torch.tensor([0, 1 / 3, 2 / 3]).view(1, 3, 1, 1)
    spread = draw_flags(count, 0.45) * draw_uniform(count, 0, 1)
    turns = hue + spread + draw_normal(count, 0.04) - phase
    pure = (0.5 + 0.8 * torch.cos(2 * math.pi * turns)).clamp(0, 1)
    tint = (saturation * draw_uniform(count, -0.2, 1.4)).clamp(0, 1)
    return draw_uniform(count, -0.15, 1.25).clamp(0.02, 1) * (1 + (pure - 1) * tint)


def draw_skin_colors(count: int) -> Tensor:
    skin = torch.tensor([0.92, 0.68, 0.55]).view(1, 3, 1, 1)
    return skin * draw_uniform(count, 0.35, 1.05) + draw_normal(count, 0.03, 3)


def draw_shapes(x: Tensor, y: Tensor, radius: Tensor, spread: float) -> Tensor:
    """Return distance fields of ellipses and rectangles: below 1 is inside."""
    count = len(radius)
    angle = draw_uniform(count, 0, math.pi) * draw_flags(count, 0.5)
    x, y = rotate_coordinates(
        x - draw_uniform(count, -spread, spread),
        y - draw_uniform(count, -spread, spread),
        angle,
    )
    stretch = draw_normal(count, 0.45).exp()
    x, y = (x * stretch / radius).abs(), (y / stretch / radius).abs()
    return torch.lerp(torch.hypot(x, y), torch.maximum(x, y), draw_flags(count, 0.35))
