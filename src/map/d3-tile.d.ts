// d3-tile ships no types, and DefinitelyTyped has none.
declare module "d3-tile" {
  interface TileLayout {
    (): [x: number, y: number, zoom: number][];
    size(size: [number, number]): TileLayout;
    scale(scale: number): TileLayout;
    translate(translate: [number, number]): TileLayout;
    tileSize(tileSize: number): TileLayout;
  }
  export function tile(): TileLayout;
}
