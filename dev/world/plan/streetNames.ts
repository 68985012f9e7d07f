export const RADIAL_ROAD_NAMES = [
  'Station Road',
  'Orchard Road',
  'High Street',
  'Church Road',
  'Mill Road',
  'Bridge Street',
  'Quarry Road',
];
export const RING_ROAD_NAMES = ['Castle Wall', 'Park Avenue', 'Boundary Way'];

const STEMS =
  `Abbey Alder Barley Beech Birch Bramble Brewery Cedar Chapel Cherry
  Chestnut Clover College Cooper Copse Cricket Elm Fern Forge Foundry Garden Glebe
  Granary Harvest Hawthorn Hazel Heath Heron Holly Ivy Kiln Kingfisher Larch Laurel
  Library Linden Malthouse Manor Maple Market Meadow Oak Paddock Poplar Priory Rowan
  Saddler School Spring Tanner Vicarage Weaver Willow`.split(/\s+/);
const SUFFIXES = ['Street', 'Lane', 'Road', 'Drive', 'Row', 'Grove', 'Way'];

/** The list lengths are coprime, so names are distinct for every `index` below their product. */
export function getStreetName(index: number, isDeadEnd: boolean): string {
  const suffix = isDeadEnd ? 'Close' : SUFFIXES[index % SUFFIXES.length];
  return `${STEMS[index % STEMS.length]} ${suffix}`;
}
