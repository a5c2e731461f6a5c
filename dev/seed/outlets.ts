import { offsetCoordinates } from '@shelfroute/core/geo';
import type { Outlet, OutletType } from '@shelfroute/core/records/outlet';

import {
  BLOCK_SIZE_M,
  CENTRE_INDEX,
  getGridCoordinates,
  isInRiver,
  STREET_NAMES,
  TOWN_CENTRE,
} from '../demoTown';
import { buildOutlet } from '../testing/builders';
import { DEMO_ORG_ID } from '../testLogins';
import { getCyclicItem, type Random } from './random';

export const REGIONS = ['North', 'Centre', 'South'];

const OUTLET_COUNT_PER_STREET = 12;
const OUTLET_SPACING_M = 340;
const STREET_SETBACK_M = 14;

const NAME_PREFIXES = (
  'Harbour,Lime,Station,Green,Hilltop,Riverside,Sunrise,Old Town,Parkside,Bluebell,Crown,Family,' +
  'Golden,Lighthouse,Anchor,Poppy,Evergreen,Royal,Village,Daily,Amber,Clover,Maple,Star,Swan,' +
  'Fountain,Tower,Juniper,Windmill'
).split(',');
const NAME_SUFFIXES: [string, OutletType][] = [
  ['Foods', 'shop'],
  ['Pharmacy', 'pharmacy'],
  ['Kiosk', 'kiosk'],
  ['Grocer', 'shop'],
  ['Supermarket', 'supermarket'],
  ['Deli', 'shop'],
  ['Mini Market', 'shop'],
  ['Café', 'other'],
  ['Store', 'shop'],
  ['Superstore', 'supermarket'],
];
const CONTACT_NAMES = ['Eva Hart', 'Sam Okafor', 'Lena Fischer', 'Igor Petrov', 'Mia Rossi', null];

/** Stands at the town centre, so a preview at that position is inside it. */
export const CORNER_MARKET = buildOutlet({
  id: 'demo-outlet-corner-market',
  org_id: DEMO_ORG_ID,
  name: 'Corner Market',
  address: '62 Market Street',
  ...TOWN_CENTRE,
  region: 'Centre',
  contact_name: 'Eva Hart',
  notes: 'Deliveries use the side door. Ask for Eva before moving the display.',
  external_code: 'C-1000',
});

function getRegion(blockIndex: number): string {
  if (Math.abs(blockIndex) <= 3) return 'Centre';
  return blockIndex > 0 ? 'North' : 'South';
}

/** Returns positions on the east-west streets, ordered from west to east. */
function listSites(random: Random) {
  return STREET_NAMES.flatMap((streetName, streetIndex) =>
    Array.from({ length: OUTLET_COUNT_PER_STREET }, (_, siteIndex) => {
      const blockIndex = streetIndex - CENTRE_INDEX;
      const distanceM = siteIndex * OUTLET_SPACING_M + random.nextInteger(30, 280);
      const houseNumber = Math.round(distanceM / 33);
      return {
        address: `${houseNumber} ${streetName}`,
        region: getRegion(blockIndex),
        eastM: distanceM - (OUTLET_COUNT_PER_STREET * OUTLET_SPACING_M) / 2,
        northM: blockIndex * BLOCK_SIZE_M + (houseNumber % 2 ? 1 : -1) * STREET_SETBACK_M,
      };
    }),
  )
    .filter(({ eastM, northM }) => !isInRiver(eastM, northM))
    .sort((first, second) => first.eastM - second.eastM);
}

/** Returns approved outlets from west to east. Their names are unique. */
export function buildOutlets(random: Random, createdAt: number): Outlet[] {
  return listSites(random).map(({ address, region, eastM, northM }, index) => {
    const [suffix, type] = getCyclicItem(NAME_SUFFIXES, index);
    return buildOutlet({
      id: `demo-outlet-${index}`,
      org_id: DEMO_ORG_ID,
      name: `${getCyclicItem(NAME_PREFIXES, index)} ${suffix}`,
      type,
      address,
      region,
      ...getGridCoordinates(eastM, northM),
      contact_name: random.pickItem(CONTACT_NAMES),
      external_code: `C-${1001 + index}`,
      created_at: createdAt,
    });
  });
}

/** The details of pending census outlets. The first is a likely duplicate of Corner Market. */
export const CENSUS_DETAILS = [
  { name: 'Corner Mkt', address: 'Market Street 62', ...offsetCoordinates(TOWN_CENTRE, 6, 8) },
  { name: 'Baker Street Grocery', address: '71 Baker Street', ...getGridCoordinates(310, 814) },
  { name: 'Canal Food & Drink', address: '48 Canal Street', ...getGridCoordinates(-450, -1186) },
];
