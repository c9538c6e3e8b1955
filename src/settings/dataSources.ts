interface DataSource {
  name: string;
  /** Null for the public domain. */
  licence: string | null;
}

/** `isImported` marks datasets that are not bundled: the server's operator may load them. */
export const DATA_SOURCE_GROUPS = [
  {
    topic: "tides",
    isImported: false,
    sources: [
      { name: "NOAA CO-OPS", licence: null },
      { name: "TICON-4: Hart-Davis, Dettmering, Seitz (2025)", licence: "CC BY 4.0" },
      { name: "Kartverket", licence: "CC BY 4.0" },
    ],
  },
  {
    topic: "map",
    isImported: false,
    sources: [
      { name: "© OpenStreetMap contributors", licence: "ODbL 1.0" },
      { name: "GSHHG", licence: "LGPL" },
      { name: "GeoNames", licence: "CC BY 4.0" },
      { name: "Natural Earth", licence: null },
      { name: "NOAA ETOPO5", licence: null },
    ],
  },
  {
    topic: "weather",
    isImported: true,
    sources: [
      { name: "NOAA GFS, GFS-Wave", licence: null },
      { name: "Deutscher Wetterdienst ICON", licence: "CC BY 4.0" },
      { name: "ECMWF", licence: "CC BY 4.0" },
    ],
  },
  {
    topic: "seabed",
    isImported: true,
    sources: [
      { name: "NOAA ETOPO 2022, ENC, AWOIS", licence: null },
      { name: "GEBCO", licence: null },
      { name: "UK Hydrographic Office", licence: "OGL v3" },
      { name: "Historic England", licence: "OGL v3" },
      { name: "Shom", licence: "CC BY-SA 4.0" },
      { name: "Florida FWC", licence: null },
      { name: "EMODnet Geology", licence: "CC BY 4.0" },
    ],
  },
  {
    topic: "identification",
    isImported: true,
    sources: [{ name: "MobileNet V1, Google", licence: "Apache 2.0" }],
  },
] as const satisfies { topic: string; isImported: boolean; sources: DataSource[] }[];
