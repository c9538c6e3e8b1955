interface UnitDefinition {
  symbol: string;
  /** Displayed value = stored value × `factor` + `offset`. */
  factor: number;
  offset?: number;
  decimals: number;
}

/** The first unit of each quantity is the one that the API and the database use. */
export const UNITS = {
  height: {
    m: { symbol: "m", factor: 1, decimals: 1 },
    ft: { symbol: "ft", factor: 1 / 0.3048, decimals: 1 },
  },
  distance: {
    km: { symbol: "km", factor: 1, decimals: 1 },
    mi: { symbol: "mi", factor: 1 / 1.609344, decimals: 1 },
    nmi: { symbol: "NM", factor: 1 / 1.852, decimals: 1 },
  },
  speed: {
    kn: { symbol: "kn", factor: 1, decimals: 0 },
    kmh: { symbol: "km/h", factor: 1.852, decimals: 0 },
    mph: { symbol: "mph", factor: 1.852 / 1.609344, decimals: 0 },
    ms: { symbol: "m/s", factor: 1852 / 3600, decimals: 0 },
  },
  temperature: {
    c: { symbol: "°C", factor: 1, decimals: 0 },
    f: { symbol: "°F", factor: 1.8, offset: 32, decimals: 0 },
  },
  pressure: {
    hpa: { symbol: "hPa", factor: 1, decimals: 0 },
    inhg: { symbol: "inHg", factor: 1 / 33.8639, decimals: 2 },
  },
  length: {
    cm: { symbol: "cm", factor: 1, decimals: 1 },
    in: { symbol: "in", factor: 1 / 2.54, decimals: 1 },
  },
  weight: {
    kg: { symbol: "kg", factor: 1, decimals: 2 },
    lb: { symbol: "lb", factor: 1 / 0.45359237, decimals: 2 },
  },
} satisfies Record<string, Record<string, UnitDefinition>>;

export type Quantity = keyof typeof UNITS;
export type UnitChoices = { [Name in Quantity]: keyof (typeof UNITS)[Name] };

export const OUNCES_PER_POUND = 16;

export function getUnitDefinition(quantity: Quantity, choices: UnitChoices): UnitDefinition {
  const definitions: Record<string, UnitDefinition> = UNITS[quantity];
  return definitions[choices[quantity]];
}
