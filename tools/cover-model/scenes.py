"""Renders cover art as a phone sees it: worn, held and in poor light."""

import math

import torch
from torch import Tensor
from torch.nn import functional

from architecture import VIEW_SIDE
from art import Banks, draw_noise
from poses import draw_corners, get_sleeve_coordinates
from sampling import (
    draw_colors,
    draw_flags,
    draw_log_uniform,
    draw_normal,
    draw_shapes,
    draw_skin_colors,
    draw_uniform,
    get_coordinates,
    rotate_coordinates,
    sample_images,
)

BLUR_KERNEL_SIDE = 7
# A share of the sleeve's side.
MAX_CORNER_ERROR = 0.065


def draw_any_colors(count: int) -> Tensor:
    return draw_colors(draw_uniform(count, 0, 1), draw_uniform(count, 0, 1))


def add_wear(banks: Banks, sleeve: Tensor, u: Tensor, v: Tensor) -> Tensor:
    """Add ring wear, stickers and the glare of shrink-wrap."""
    count = len(sleeve)
    white = torch.ones(1)
    noise = draw_noise(banks, count, VIEW_SIDE)
    ring = torch.exp(-(((torch.hypot(u, v) - 0.92) * 16) ** 2)) * torch.sigmoid(noise)
    sleeve = torch.lerp(sleeve, white * 0.8, ring * draw_flags(count, 0.2))
    for probability in (0.45, 0.2):
        mask = draw_shapes(u, v, draw_uniform(count, 0.1, 0.3), spread=0.9) < 1
        color = torch.lerp(draw_any_colors(count), white * 0.9, draw_flags(count, 0.5))
        sleeve = torch.lerp(sleeve, color, mask * draw_flags(count, probability))

    spot = torch.exp(-(draw_shapes(u, v, draw_log_uniform(count, 0.2, 0.8), 0.7) ** 2))
    wrinkles = torch.exp(-noise.abs() * draw_log_uniform(count, 1.5, 10))
    glare = spot * torch.lerp(white, wrinkles * 2.5, draw_flags(count, 0.7))
    glare = glare * draw_uniform(count, -0.5, 1.8).clamp(min=0)
    sheen = torch.sigmoid(u * draw_normal(count, 2) + v * draw_normal(count, 2))
    glare = glare + sheen * draw_uniform(count, -0.3, 0.4).clamp(min=0)
    return torch.lerp(sleeve, draw_uniform(count, 0.88, 1.05, 3), glare.clamp(max=1))


def paste_sleeves(scene: Tensor, sleeve: Tensor, u: Tensor, v: Tensor) -> Tensor:
    """Draw sleeves with a shadow and, on some, the rim of a case or outer sleeve."""
    count = len(scene)
    rim_width = draw_uniform(count, 0.02, 0.13) * draw_flags(count, 0.4)
    rim_distance = torch.maximum(
        (u + rim_width * draw_normal(count, 0.5)).abs(),
        (v + rim_width * draw_normal(count, 0.5)).abs(),
    )
    rim_distance = rim_distance - 1 - rim_width
    shadow = torch.sigmoid(-rim_distance * draw_uniform(count, 10, 40))
    scene = scene * (1 - shadow * draw_uniform(count, 0, 0.8))
    rim_color = torch.lerp(
        draw_any_colors(count), draw_uniform(count, 0, 0.2), draw_flags(count, 0.6)
    )
    scene = torch.lerp(scene, rim_color, (-rim_distance * 60).clamp(0, 1))
    mask = ((1 - torch.maximum(u.abs(), v.abs())) * 60 + 0.5).clamp(0, 1)
    return torch.lerp(scene, sleeve, mask)


def add_hands(scene: Tensor, u: Tensor, v: Tensor, opacity: Tensor) -> Tensor:
    """Draw fingers that reach over one edge of the sleeve from a palm."""
    count = len(scene)
    u, v = rotate_coordinates(u, v, draw_uniform(count, 0, 2 * math.pi))
    tip = draw_uniform(count, 0.35, 0.95)
    slanted = v + (u - 1) * draw_normal(count, 0.5)
    radius = draw_uniform(count, 0.08, 0.2)
    finger_count = 1 + draw_flags(count, 0.35) * draw_uniform(count, 1, 4).floor()
    finger_index = (slanted / radius / 2).round().clamp(min=0).minimum(finger_count - 1)
    offset = slanted - finger_index * radius * 2
    fingers = torch.hypot((tip - u).clamp(min=0), offset) / radius
    palm = torch.hypot(u - draw_uniform(count, 1.3, 1.9), v) / 0.6
    distance = torch.minimum(fingers, palm)
    skin = draw_skin_colors(count) * (1 - 0.35 * distance.clamp(max=1) ** 3)
    return torch.lerp(scene, skin, ((1 - distance) * 12).clamp(0, 1) * opacity)


def blur_images(images: Tensor) -> Tensor:
    """Apply defocus and slight motion blur."""
    count = len(images)
    x, y = get_coordinates(BLUR_KERNEL_SIDE)
    x, y = rotate_coordinates(x, y, draw_uniform(count, 0, math.pi))
    width = draw_log_uniform(count, 0.04, 0.32)
    length = width * draw_log_uniform(count, 1, 2.5)
    kernels = torch.exp(-((x / length) ** 2 + (y / width) ** 2) / 2)
    kernels = kernels / kernels.sum((2, 3), keepdim=True)
    padded = functional.pad(images, [BLUR_KERNEL_SIDE // 2] * 4, mode="replicate")
    blurred = functional.conv2d(padded.transpose(0, 1), kernels, groups=count)
    return blurred.transpose(0, 1)


def apply_camera(scene: Tensor) -> Tensor:
    """Apply uneven light, a colour cast, exposure, blur and sensor noise."""
    count = len(scene)
    x, y = get_coordinates(VIEW_SIDE)
    light = x * draw_normal(count, 0.2) + y * draw_normal(count, 0.2)
    warmth = torch.tensor([1.0, 0.0, -1.3]).view(1, 3, 1, 1) * draw_normal(count, 0.12)
    gain = draw_normal(count, 0.06, 3) + warmth + draw_uniform(count, -0.8, 0.5)
    gray = scene.mean(1, keepdim=True)
    scene = torch.lerp(gray, scene, draw_uniform(count, 0.5, 1.3)).clamp(min=0)
    haze = draw_uniform(count, -0.1, 0.2).clamp(min=0)
    scene = (scene * (1 - haze) + haze) ** draw_log_uniform(count, 0.65, 1.5)
    scene = blur_images((scene * (light + gain).exp()).clamp(max=1))
    noise = torch.randn(count, 1, VIEW_SIDE, VIEW_SIDE)
    return (scene + noise * draw_log_uniform(count, 0.002, 0.03)).clamp(0, 1)


def render_scenes(banks: Banks, art: Tensor) -> Tensor:
    """Return `art` as the app would rectify it, with another sleeve behind."""
    count = len(art)
    u, v = get_sleeve_coordinates(draw_corners(count, MAX_CORNER_ERROR), VIEW_SIDE)
    sleeve = add_wear(banks, sample_images(art, u, v), u, v)
    scene = paste_sleeves(art.roll(1, 0), sleeve, u, v)
    return apply_camera(add_hands(scene, u, v, draw_flags(count, 0.45)))
