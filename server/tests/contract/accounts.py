from dataclasses import dataclass

from hypothesis import strategies


@dataclass(frozen=True)
class Account:
    access_token: str
    # By field name. Generated ids and dates alone rarely get past a 400 or 404.
    known_values: dict
    # The value of the parameter `id`, by the path of the operation.
    resource_ids: dict

    def substitute_values(self, node, data, **extra_values):
        """Replace three in four of the fields in `node` that have a known value."""
        known_values = self.known_values | extra_values
        if isinstance(node, list):
            for item in node:
                self.substitute_values(item, data)
        elif isinstance(node, dict):
            for name in node:
                if name in known_values and data.draw(strategies.integers(0, 3)) < 3:
                    node[name] = known_values[name]
                else:
                    self.substitute_values(node[name], data)
