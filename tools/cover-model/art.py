"""Generates cover art: layered shapes, textures, photo crops and lettering."""

import random
import string
from dataclasses import dataclass
from pathlib import Path

import matplotlib
import numpy as np
import skimage.data
import torch
from PIL import Image, ImageDraw, ImageFont
from torch import Tensor

from architecture import VIEW_SIDE
from sampling import (
    create_noise_bank,
    crop_randomly,
    draw_colors,
    draw_flags,
    draw_images,
    draw_log_uniform,
    draw_shapes,
    draw_skin_colors,
    draw_uniform,
    get_coordinates,
)

PHOTO_SIDE = 320
SHAPE_LAYER_COUNT = 10
# Photographs in scikit-image that are CC0 or in the public domain.
PHOTO_NAMES = [
    "astronaut",
    "brick",
    "camera",
    "chelsea",
    "coffee",
    "grass",
    "gravel",
    "hubble_deep_field",
    "rocket",
]
FONT_PATTERNS = ["DejaVuS*[!y].ttf", "STIXGeneral*.ttf", "cm[brst]*10.ttf"]


@dataclass(frozen=True)
class Banks:
    """The images that art and scenes are composed from."""

    noise: Tensor
    photos: Tensor
    lettering: Tensor


def load_photos() -> Tensor:
    photos = []
    for name in PHOTO_NAMES:
        photo = Image.fromarray(getattr(skimage.data, name)()).convert("RGB")
        photos.append(np.array(photo.resize((PHOTO_SIDE, PHOTO_SIDE))))
    return torch.tensor(np.stack(photos)).permute(0, 3, 1, 2) / 255


def render_text_masks(count: int) -> Tensor:
    font_directory = Path(matplotlib.get_data_path()) / "fonts" / "ttf"
    font_paths = sorted(
        path for pattern in FONT_PATTERNS for path in font_directory.glob(pattern)
    )
    masks = []
    for _ in range(count):
        mask = Image.new("L", (VIEW_SIDE, VIEW_SIDE))
        size = min(random.choices(range(6, 44), k=2))
        letters = random.choice([string.ascii_uppercase, string.ascii_lowercase])
        line_count = random.randint(1, 3)
        length = max(2, int(VIEW_SIDE / size * random.uniform(0.7, 1.5)))
        lines = [
            "".join(random.choices(letters + "   ", k=length))
            for _ in range(line_count)
        ]
        free_height = max(0, VIEW_SIDE - line_count * (size + 4))
        ImageDraw.Draw(mask).multiline_text(
            (
                VIEW_SIDE * random.choice([0.5, random.uniform(0.3, 0.7)]),
                free_height * random.betavariate(0.6, 0.6),
            ),
            "\n".join(lines),
            fill=255,
            font=ImageFont.truetype(random.choice(font_paths), size),
            anchor="ma",
            stroke_width=int(size > 18 and random.random() < 0.4),
        )
        masks.append(np.array(mask))
    return torch.tensor(np.stack(masks)).unsqueeze(1) / 255


def create_banks(count: int) -> Banks:
    return Banks(
        noise=create_noise_bank(count, VIEW_SIDE),
        photos=load_photos(),
        lettering=render_text_masks(count),
    )


def draw_noise(banks: Banks, count: int, side: int) -> Tensor:
    return crop_randomly(draw_images(banks.noise, count), side, 0.5, 1.5)


def draw_textures(banks: Banks, hue: Tensor, saturation: Tensor, side: int) -> Tensor:
    """Return flat, cloudy, striped or photographic fills."""
    count = len(hue)
    noise = draw_noise(banks, count, side)
    x, _ = get_coordinates(side)
    bent = x + noise * draw_log_uniform(count, 0.001, 0.5)
    stripes = torch.sin(bent * draw_log_uniform(count, 4, 60))
    pattern = torch.lerp(noise, stripes, draw_flags(count, 0.08))
    pattern = torch.sigmoid(pattern * draw_log_uniform(count, 0.2, 8))
    photo = crop_randomly(draw_images(banks.photos, count), side, 0.2, 1.2)
    pattern = torch.lerp(pattern, photo[:, 1:2], draw_flags(count, 0.35))
    first = torch.lerp(
        draw_colors(hue, saturation), draw_skin_colors(count), draw_flags(count, 0.12)
    )
    second = draw_colors(hue, saturation)
    texture = torch.lerp(first, second, pattern * draw_flags(count, 0.75))
    return torch.lerp(texture, photo, draw_flags(count, 0.12))


def add_borders(art: Tensor, colors: Tensor) -> Tensor:
    """Surround some art with a border or a thin frame, or band its edges."""
    count = len(art)
    x, y = get_coordinates(VIEW_SIDE)
    inset = 1 - draw_log_uniform(count, 0.04, 0.5)
    shifted_y = y + draw_uniform(count, -0.25, 0.25) * draw_flags(count, 0.5)
    distance = torch.maximum(x.abs() * draw_flags(count, 0.65), shifted_y.abs())
    outer = inset + torch.where(draw_flags(count, 0.25) > 0, 0.03, 2)
    mask = (distance > inset) & (distance < outer)
    return torch.lerp(art, colors, mask * draw_flags(count, 0.3))


def generate_art(banks: Banks, count: int) -> Tensor:
    hue = draw_uniform(count, 0, 1)
    saturation = draw_uniform(count, -0.15, 1.3).clamp(0, 1)
    density = draw_uniform(count, 0.3, 1.4)
    x, y = get_coordinates(VIEW_SIDE)
    art = draw_textures(banks, hue, saturation, VIEW_SIDE)
    for layer_index in range(SHAPE_LAYER_COUNT):
        radius = draw_uniform(count, 0.4, 1) * 0.85 * 0.82**layer_index
        distance = draw_shapes(x, y, radius, spread=0.45 + 0.045 * layer_index)
        roughness = draw_uniform(count, -0.15, 0.6).clamp(min=0)
        distance = distance + draw_noise(banks, count, VIEW_SIDE) * roughness
        mask = torch.sigmoid((1 - distance) * radius * draw_log_uniform(count, 15, 600))
        texture = draw_textures(banks, hue, saturation, VIEW_SIDE)
        art = torch.lerp(art, texture, mask * draw_flags(count, density))

    vignette = torch.sigmoid((torch.hypot(x, y) - draw_uniform(count, 0.4, 1.1)) * 6)
    art = torch.lerp(art, draw_flags(count, 0.25), vignette * draw_flags(count, 0.25))
    art = add_borders(art, draw_colors(hue, saturation))
    for probability in (0.9, 0.6, 0.3):
        mask = draw_images(banks.lettering, count) * draw_flags(count, probability)
        art = torch.lerp(art, draw_colors(hue, saturation), mask)
    return art.clamp(0, 1) ** draw_log_uniform(count, 0.7, 1.9)
