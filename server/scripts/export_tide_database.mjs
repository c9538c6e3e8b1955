// Writes every record of @neaps/tide-database to standard output as JSON, for `build_tide_stations`.
import { allStations } from "@neaps/tide-database";

const records = allStations.map((station) => ({
  ...station,
  // The package decodes these fields lazily, so a spread does not copy them.
  harmonic_constituents: station.harmonic_constituents,
  datums: station.datums,
  epoch: station.epoch,
  quality: station.quality,
}));

process.stdout.write(JSON.stringify(records));
