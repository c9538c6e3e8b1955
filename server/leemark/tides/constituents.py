"""The constituent definitions of `tide_constituents.toml`, as matrices with one row each."""

import tomllib
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray

from leemark.core.time_series import Floats
from leemark.tides.data_files import CONSTITUENTS_PATH
from leemark.tides.equilibrium import NODAL_FAMILIES


class UnknownConstituentError(LookupError):
    pass


@dataclass(frozen=True)
class ConstituentTable:
    index_by_name: dict[str, int]
    doodson_numbers: Floats
    # A compound's u is the signed sum of its parents' angles, and its f the product of their f.
    nodal_angle_multiples: Floats
    nodal_factor_exponents: Floats

    def get_indices(self, names: Iterable[str]) -> NDArray[np.intp]:
        try:
            return np.array([self.index_by_name[name] for name in names], dtype=np.intp)
        except KeyError as error:
            message = f"Constituent {error} is not defined in {CONSTITUENTS_PATH.name}."
            raise UnknownConstituentError(message) from error


@cache
def load_constituents() -> ConstituentTable:
    definitions = tomllib.loads(CONSTITUENTS_PATH.read_text(encoding="utf-8"))
    astronomical = definitions["astronomical"]
    parents_by_name = {name: {name: 1} for name in astronomical} | definitions["compound"]
    multiples = np.array(
        [[parents.get(name, 0) for name in astronomical] for parents in parents_by_name.values()],
        dtype=np.float64,
    )
    doodson_numbers = np.array([entry["doodson"] for entry in astronomical.values()])
    families = np.array(
        [[entry.get("nodal") == name for name in NODAL_FAMILIES] for entry in astronomical.values()]
    )
    return ConstituentTable(
        index_by_name={name: index for index, name in enumerate(parents_by_name)},
        doodson_numbers=multiples @ doodson_numbers,
        nodal_angle_multiples=multiples @ families,
        nodal_factor_exponents=np.abs(multiples) @ families,
    )
