import { about } from './about';
import { alerts } from './alerts';
import { common } from './common';
import { destinations } from './destinations';
import { guidance } from './guidance';
import { map } from './map';
import { onboarding } from './onboarding';
import { preferences } from './preferences';
import { spots } from './spots';

export const fr = {
  about,
  alerts,
  common,
  destinations,
  guidance,
  map,
  onboarding,
  preferences,
  spots,
};
