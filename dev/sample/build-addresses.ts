import { getRoadsidePosition, listBlocks, listStreets, type Street } from './geometry';

/** Typical frontage of a Paris building. */
const FRONTAGE_METERS = 16;
/** From the centre line to the front door. */
const SETBACK_METERS = 10;
/** Every 23rd number also has a "bis", so that suffixes occur on both sides. */
const SUFFIX_PERIOD = 23;

/** The columns of the Base Adresse Nationale that the import reads. */
export type AddressRow = {
  numero: number;
  rep: string;
  nom_voie: string;
  code_postal: string;
  nom_commune: string;
  lon: number;
  lat: number;
};

function buildStreetAddresses(street: Street): AddressRow[] {
  const buildings = listBlocks(street).flatMap((block) => {
    // The first and last frontage of a block are left to the junctions.
    const buildingCount = Math.floor(block.lengthMeters / FRONTAGE_METERS) - 1;
    return Array.from({ length: buildingCount }, (_, index) => [
      { block, side: 'odd' as const, alongMeters: (index + 1) * FRONTAGE_METERS },
      { block, side: 'even' as const, alongMeters: (index + 1) * FRONTAGE_METERS },
    ]).flat();
  });

  return buildings.flatMap(({ block, side, alongMeters }, index) => {
    const houseNumber = index + 1;
    const suffixes = houseNumber % SUFFIX_PERIOD === 0 ? ['', 'b'] : [''];
    return suffixes.map((suffix) => {
      const doorMeters = alongMeters + (suffix ? FRONTAGE_METERS / 2 : 0);
      const [lon, lat] = getRoadsidePosition(block, side, doorMeters, SETBACK_METERS);
      return {
        numero: houseNumber,
        rep: suffix,
        nom_voie: street.name,
        code_postal: street.postcode,
        nom_commune: `Paris ${Number(street.postcode.slice(-2))}e Arrondissement`,
        lon: lon!,
        lat: lat!,
      };
    });
  });
}

export function buildAddresses(): AddressRow[] {
  return listStreets().flatMap(buildStreetAddresses);
}
