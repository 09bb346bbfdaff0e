/**
 * The sample: a sketch of Batignolles with real street names and approximate geometry.
 *
 * A point is "northWest,northEast" in meters from Rome metro station, along the axes of the street
 * grid. Streets that share a point meet there. House numbers rise along `path`, even on the right.
 */

export type Highway = 'primary' | 'secondary' | 'residential';

/** Permitted driving direction, relative to the street's path. */
export type Traffic = 'both' | 'forward' | 'backward';

type StreetRow = [name: string, postcode: string, highway: Highway, traffic: Traffic, path: string];

// prettier-ignore
export const STREET_TABLE: StreetRow[] = [
  // Boulevards and avenues
  ['Boulevard des Batignolles', '75017', 'primary', 'both', '-225,467 -183,380 -145,300 -96,200 -72,150 -48,100 0,0 35,-80 75,-170 143,-325'],
  ['Avenue de Clichy', '75017', 'primary', 'both', '-225,467 -50,552 10,581 70,610 180,664 305,652 375,645 450,637 525,626 600,615 715,597 845,574 1100,535 1400,490'],
  ['Avenue de Villiers', '75017', 'primary', 'both', '143,-325 235,-372 290,-400 465,-492 742,-635 950,-740 1200,-870'],
  ['Rue de Rome', '75017', 'secondary', 'both', '-700,0 -520,0 -330,0 -160,0 0,0 168,0 320,0 455,0 742,0'],
  ['Rue Cardinet', '75017', 'secondary', 'both', '742,-900 742,-635 742,-400 742,-290 742,-170 742,-80 742,0 755,100 778,235 790,300 806,380 824,470 845,574'],
  ['Boulevard Pereire', '75017', 'secondary', 'both', '742,0 900,-30 1010,-170 1100,-400 1200,-870'],
  ['Rue Legendre', '75017', 'secondary', 'forward', '465,-492 465,-400 465,-350 465,-300 462,-235 460,-170 457,-80 455,0 453,100 450,200 450,250 450,300 450,380 450,470 450,637 450,760 450,880 450,1015'],

  // East of the railway
  ['Rue des Dames', '75017', 'residential', 'forward', '-50,552 -12,470 25,380 58,300 100,200 118,150 135,100 168,0 195,-80 225,-170 272,-315'],
  ['Rue La Condamine', '75017', 'residential', 'forward', '305,652 308,470 310,380 312,300 315,200 318,100 320,0 320,-80'],
  ['Rue des Moines', '75017', 'residential', 'backward', '600,235 600,300 600,340 600,380 600,470 600,615 600,760 720,880 850,1010'],
  ['Rue Brochant', '75017', 'residential', 'forward', '712,235 712,300 712,340 712,380 713,470 715,597'],
  ['Rue Boursault', '75017', 'residential', 'backward', '-48,100 135,100 318,100 385,100 453,100 545,100 545,165'],
  ['Rue des Batignolles', '75017', 'residential', 'forward', '-96,200 2,200 100,200 315,200 385,200 450,200'],
  ['Rue Truffaut', '75017', 'residential', 'backward', '58,300 170,300 312,300 385,300 450,300 600,300 712,300 790,300'],
  ['Rue Nollet', '75017', 'residential', 'forward', '25,380 170,380 310,380 450,380 600,380 712,380 806,380'],
  ['Rue Lemercier', '75017', 'residential', 'backward', '-12,470 55,470 125,470 308,470 378,470 450,470 525,470 600,470 713,470 824,470'],
  ['Place du Docteur Félix Lobligeois', '75017', 'residential', 'forward', '450,200 485,235 545,235 545,165 485,165 450,200'],
  ['Place Charles Fillion', '75017', 'residential', 'both', '545,235 600,235 712,235 778,235'],
  ['Rue Biot', '75017', 'residential', 'backward', '-225,467 -12,470'],
  ['Rue Lécluse', '75017', 'residential', 'forward', '-183,380 25,380'],
  ['Rue Darcet', '75017', 'residential', 'backward', '-145,300 -40,300 58,300'],
  ['Rue Caroline', '75017', 'residential', 'forward', '-40,300 2,200'],
  ['Rue Puteaux', '75017', 'residential', 'forward', '-72,150 118,150'],
  ['Rue Bridaine', '75017', 'residential', 'backward', '385,300 385,250 385,200 385,100'],
  ['Rue Lamandé', '75017', 'residential', 'forward', '385,250 450,250'],
  ['Rue de Bizerte', '75017', 'residential', 'forward', '170,380 170,300'],
  ['Rue Lechapelais', '75017', 'residential', 'forward', '10,581 55,470'],
  ['Rue Hélène', '75017', 'residential', 'backward', '70,610 125,470'],
  ['Rue Jacquemont', '75017', 'residential', 'backward', '375,645 378,470'],
  ['Rue Clairaut', '75017', 'residential', 'forward', '525,626 525,470'],
  ['Rue Fourneyron', '75017', 'residential', 'both', '600,340 712,340'],

  // West of the railway
  ['Rue Beudant', '75017', 'residential', 'backward', '35,-80 195,-80'],
  ['Rue de Chéroy', '75017', 'residential', 'forward', '75,-170 225,-170'],
  ['Rue Dulong', '75017', 'residential', 'backward', '195,-80 320,-80 457,-80 742,-80'],
  ['Rue de Saussure', '75017', 'residential', 'forward', '225,-170 340,-170 460,-170 600,-170 742,-170 850,-170 1010,-170'],
  ['Rue de Lévis', '75017', 'residential', 'backward', '143,-325 272,-315 350,-309 465,-300 742,-290'],
  ['Rue de Tocqueville', '75017', 'residential', 'both', '290,-400 465,-400 610,-400 742,-400 905,-400 1100,-400'],
  ['Rue de la Terrasse', '75017', 'residential', 'forward', '235,-372 272,-315'],
  ['Rue Lebouteux', '75017', 'residential', 'forward', '340,-170 345,-238 350,-309'],
  ['Rue Claude Pouillet', '75017', 'residential', 'forward', '345,-238 462,-235'],
  ['Rue Salneuve', '75017', 'residential', 'forward', '462,-235 585,-235 600,-170'],
  ['Rue Léon Cosnard', '75017', 'residential', 'forward', '465,-350 590,-350 610,-400'],

  // Outside coverage
  ['Rue Jouffroy d’Abbans', '75017', 'secondary', 'both', '742,0 850,-170 905,-400 950,-740'],
  ['Avenue de Saint-Ouen', '75018', 'primary', 'both', '180,664 346,880 450,1015 570,1171 750,1405'],
  ['Rue Guy Môquet', '75017', 'residential', 'backward', '715,597 600,760 585,880 570,1171'],
  ['Rue Lacroix', '75017', 'residential', 'forward', '450,760 600,760'],
  ['Rue Davy', '75017', 'residential', 'both', '346,880 450,880 585,880 720,880'],
  ['Rue de La Jonquière', '75017', 'residential', 'both', '570,1171 850,1010 1250,740 1400,490'],
  ['Rue Sauffroy', '75017', 'residential', 'forward', '845,574 720,880'],
  ['Rue Ganneron', '75018', 'residential', 'both', '10,581 -40,760 120,900 346,880'],
  ['Rue Caulaincourt', '75018', 'secondary', 'both', '-260,640 -230,900 -150,1200'],
  ['Boulevard de Clichy', '75018', 'primary', 'both', '-750,1000 -480,800 -260,640 -225,467'],
  ['Rue d’Amsterdam', '75008', 'secondary', 'both', '-800,170 -520,310 -225,467'],
  ['Rue de Saint-Pétersbourg', '75008', 'residential', 'both', '-400,90 -320,262 -225,467'],
  ['Rue de Moscou', '75008', 'residential', 'forward', '-520,310 -320,262 -48,100'],
  ['Rue de Constantinople', '75008', 'residential', 'both', '-400,90 -330,0 -90,-165 143,-325'],
  ['Rue de Naples', '75008', 'residential', 'forward', '-160,0 -90,-165 -60,-290 -20,-600'],
  ['Rue du Rocher', '75008', 'residential', 'both', '-700,0 -330,-240 -60,-290 143,-325'],
  ['Boulevard de Courcelles', '75017', 'primary', 'both', '143,-325 250,-610 380,-950'],
  ['Boulevard Malesherbes', '75017', 'primary', 'both', '-500,-580 -20,-600 250,-610 742,-635'],
];

/** Zone outlines follow street centre lines; together they form the coverage. */
export const ZONE_TABLE: [name: string, outline: string][] = [
  ['Lévis', '143,-325 0,0 455,0 465,-400 290,-400'],
  ['Saussure', '455,0 742,0 742,-400 465,-400'],
  ['Mairie', '0,0 -145,300 450,300 455,0'],
  ['Square des Batignolles', '455,0 450,300 790,300 755,100 742,0'],
  ['La Fourche', '-145,300 -225,467 180,664 450,637 450,300'],
  ['Brochant', '450,300 450,637 845,574 790,300'],
];

/** Areas that only the preview's map draws, with their OpenStreetMap tags. */
// prettier-ignore
export const AREA_TABLE: [tags: Record<string, string>, outline: string][] = [
  [{ leisure: 'park', name: 'Square des Batignolles' }, '560,92 740,92 762,222 560,222'],
  [{ leisure: 'park', name: 'Parc Martin Luther King' }, '795,190 1250,150 1250,420 835,420'],
  [{ leisure: 'park', name: 'Parc Monceau' }, '20,-640 240,-640 345,-930 40,-930'],
  [{ landuse: 'railway' }, '-800,18 760,18 1400,-40 1400,60 760,80 -800,80'],
];
