"""Plain-colour photos, and an embedder that needs no model file."""

from io import BytesIO

import numpy as np
from PIL import Image

BASS, MACKEREL, POLLACK = "dicentrarchus-labrax", "scomber-scombrus", "pollachius-pollachius"
COLORS = {BASS: (200, 20, 20), MACKEREL: (20, 200, 20), POLLACK: (20, 20, 200)}


class FakeEmbedder:
    """The embedding is the mean colour."""

    def __init__(self, model_path):
        pass

    def embed_pixels(self, pixels):
        return pixels.mean(axis=(0, 1)).astype(np.float32)


def encode_photo(species):
    output = BytesIO()
    Image.new("RGB", (40, 30), COLORS[species]).save(output, "JPEG")
    return output.getvalue()
