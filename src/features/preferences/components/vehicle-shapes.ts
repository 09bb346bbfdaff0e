import type { VehicleSize } from '@/api/types';

/**
 * A side view facing right, at about 52 units a metre so that the sizes compare. The origin is on
 * the ground under the rear bumper. Strings are SVG path data.
 */
export interface VehicleShape {
  length: number;
  body: string;
  glass: string;
  pillars: string;
  seams: string;
  handles: string;
  mirror: string;
  headlight: string;
  tailLight: string;
  /** Dark plastic: sills, grille and roof rails. */
  trim: string;
  wheelRadius: number;
  axleOffsets: [rear: number, front: number];
}

export const VEHICLE_SHAPES: Record<VehicleSize, VehicleShape> = {
  cityCar: {
    length: 186,
    body: 'M7-11Q0-12 0-22L1-41C4-52 12-68 22-74C34-81 80-82 104-77C118-73 134-60 146-52C164-49 180-44 184-35Q187-26 186-18Q185-11 178-11Z',
    glass: 'M27-53C29-61 34-69 41-71C56-75 84-75 101-72C112-68 124-59 133-50Z',
    pillars: 'M65-76L62-50',
    seams: 'M62-51C60-38 62-26 68-17H126C130-28 134-38 134-49',
    handles: 'M69-44h9',
    mirror: 'M121-50q0-7 5-7q6 1 6 7z',
    headlight: 'M168-44q10 2 14 9q-11 1-15-4q-2-4 1-5z',
    tailLight: 'M2-45h7q3 0 2 4l-2 7H0z',
    trim: 'M52-13H132M177-21h8',
    wheelRadius: 16,
    axleOffsets: [30, 154],
  },
  compact: {
    length: 212,
    body: 'M8-11Q0-13 0-24L2-43C6-48 14-58 21-65L17-69C44-76 92-78 116-72C130-68 144-58 157-51C180-48 204-43 210-34Q213-25 212-17Q211-11 203-11Z',
    glass: 'M35-56C42-63 50-67 60-68C78-71 100-70 113-67C124-63 135-56 144-48L48-52Z',
    pillars: 'M91-72L90-48M56-70L51-50',
    seams: 'M50-51C52-42 60-32 64-17H143C146-28 147-38 146-47M90-50L93-17',
    handles: 'M59-44h9M98-42h9',
    mirror: 'M131-48q0-7 5-7q6 1 6 7z',
    headlight: 'M186-43q15 2 22 9q-13 0-19-3z',
    tailLight: 'M3-45l17-1q-3 7-19 9z',
    trim: 'M59-13H149M201-21h10',
    wheelRadius: 16,
    axleOffsets: [37, 171],
  },
  sedan: {
    length: 248,
    body: 'M10-12Q0-15 0-26L2-47Q3-52 9-51L27-53C44-61 62-70 84-72C104-74 126-74 140-70C153-66 167-57 179-50C208-48 238-43 246-34Q249-26 248-17Q247-11 238-11Z',
    glass: 'M50-53C62-61 74-66 88-67C106-69 124-68 137-65C147-61 157-55 166-48Z',
    pillars: 'M113-70L112-48M74-66L69-50',
    seams: 'M68-51C68-42 76-32 80-17H168C171-28 171-38 169-47M112-49L115-17',
    handles: 'M77-44h10M120-42h10',
    mirror: 'M153-48q0-7 5-7q6 1 6 7z',
    headlight: 'M220-42q17 2 24 8q-14 0-21-3z',
    tailLight: 'M2-46h20q-4 6-21 7z',
    trim: 'M75-13H177M235-21h12',
    wheelRadius: 17,
    axleOffsets: [52, 200],
  },
  suv: {
    length: 250,
    body: 'M10-16Q0-19 0-30L2-56C6-64 12-74 18-81L14-85C50-90 110-91 140-86C153-82 168-71 181-63C208-61 238-58 246-51Q250-46 250-36L249-24Q247-16 238-16Z',
    glass: 'M24-66L33-78Q35-81 40-81C72-84 114-84 137-80C148-76 159-68 168-60L44-63Z',
    pillars: 'M113-85L112-59M67-85L63-61',
    seams: 'M63-62C64-50 76-40 80-24H170C173-36 173-48 171-59M112-61L114-24',
    handles: 'M73-54h10M120-52h10',
    mirror: 'M154-60q0-8 6-8q7 1 7 8z',
    headlight: 'M222-55q17 1 24 7l-20-1z',
    tailLight: 'M3-59h19q-3 8-21 8z',
    trim: 'M76-19H176M238-26h11M240-38h9M1-25h22M42-88.5C70-91.5 104-91.5 128-88.5',
    wheelRadius: 20,
    axleOffsets: [50, 202],
  },
  van: {
    length: 276,
    body: 'M7-14Q0-15 0-24L2-94Q3-105 14-105L178-106C194-106 202-103 210-96L240-66C256-62 270-56 274-47Q277-36 276-22Q275-14 266-14Z',
    glass: 'M166-93Q166-97 170-97H190Q198-97 203-91L229-63L170-66Q166-66 166-70Z',
    pillars: 'M209-88L207-62',
    seams:
      'M159-99V-21H198C202-38 216-48 231-50V-61M159-99H92V-21H159M14-66H92M18-96H80V-73H18ZM101-92H150V-73H101Z',
    handles: 'M167-57h10M141-57h10',
    mirror: 'M211-63v-10q0-3 4-3q6 1 7 13z',
    headlight: 'M248-60q18 4 24 14q-14 0-20-6z',
    tailLight: 'M1-70h5q2 0 2 3v22q0 3-2 3H0z',
    trim: 'M80-17H202M1-20h31M251-20h24M266-36h9M84-33H196',
    wheelRadius: 18,
    axleOffsets: [56, 226],
  },
};
