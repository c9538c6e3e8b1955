"""Turns a photo into a MobileNet feature vector."""

import threading
from pathlib import Path
from typing import Any, cast

import numpy as np
from cachetools import LRUCache, cached
from django.conf import settings

from leemark.identification.classifier import Vectors
from leemark.logbook.photos import decode_photo

MODEL_FILE_NAME = "mobilenet_v1_1.0_224_quant_embedding_extractor.tflite"
INPUT_SIZE = (224, 224)
# libjpeg can scale the app's 512 px uploads to this size while it decodes them.
DECODED_SIZE = (256, 256)


class Embedder:
    def __init__(self, model_path: Path) -> None:
        from ai_edge_litert.interpreter import Interpreter

        # The package has no type annotations.
        self.interpreter = cast(Any, Interpreter)(str(model_path), num_threads=1)
        self.interpreter.allocate_tensors()
        self.input_index = self.interpreter.get_input_details()[0]["index"]
        self.output_index = self.interpreter.get_output_details()[0]["index"]
        # An interpreter is not thread-safe.
        self.lock = threading.Lock()

    def embed_pixels(self, pixels: np.ndarray) -> Vectors:
        with self.lock:
            self.interpreter.set_tensor(self.input_index, pixels[np.newaxis])
            self.interpreter.invoke()
            output = self.interpreter.get_tensor(self.output_index)
        # The zero point is 0, and the classifier normalises the scale away.
        return np.asarray(output, dtype=np.float32).ravel()


def decode_pixels(content: bytes) -> np.ndarray:
    """Return the model's input. The photo is stretched, because a crop cuts off head and tail."""
    return np.asarray(decode_photo(content, DECODED_SIZE).resize(INPUT_SIZE))


@cached(LRUCache(maxsize=1), condition=threading.Condition(), info=True)
def load_embedder(model_path: Path) -> Embedder:
    return Embedder(model_path)


def find_model_path() -> Path | None:
    model_path = Path(settings.IDENTIFICATION_MODEL_DIR) / MODEL_FILE_NAME
    return model_path if settings.IDENTIFICATION_MODEL_DIR and model_path.is_file() else None
