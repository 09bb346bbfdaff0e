import { i18n } from '@/locales/i18n';
import { buildSpot } from '@test/builders';
import { buildManeuver } from '@test/guidance-builders';

import { formatInstruction, formatSpokenArrival } from './sentences';
import openApi from '../../../../server/openapi.json';

const english = i18n.getFixedT('en');
const french = i18n.getFixedT('fr');
const { ManeuverType, ManeuverModifier } = openApi.components.schemas;

describe('formatInstruction', () => {
  it.each(ManeuverType.enum)('words "%s" with any modifier in both languages', (type) => {
    for (const modifier of [...ManeuverModifier.enum, null]) {
      const maneuver = buildManeuver({ type, modifier });

      const sentences = [english, french].map((t) => formatInstruction(t, maneuver));

      expect(sentences.join()).not.toMatch(/guidance\.|{{|undefined|null/);
      expect(sentences[0]).not.toBe(sentences[1]);
    }
  });

  it.each([
    ['turn', 'left', 'Turn left onto Rue des Dames'],
    ['new name', 'straight', 'Continue straight onto Rue des Dames'],
    ['new name', 'right', 'Turn right onto Rue des Dames'],
    ['continue', 'uturn', 'Make a U-turn onto Rue des Dames'],
    ['fork', 'slight left', 'Keep left onto Rue des Dames'],
    ['fork', 'straight', 'Continue straight onto Rue des Dames'],
    ['end of road', 'right', 'At the end of the street, turn right onto Rue des Dames'],
  ] as const)('words "%s", "%s" as "%s"', (type, modifier, expectedSentence) => {
    expect(formatInstruction(english, buildManeuver({ type, modifier }))).toBe(expectedSentence);
  });

  it.each([
    [1, '1st exit', '1re sortie'],
    [2, '2nd exit', '2e sortie'],
    [3, '3rd exit', '3e sortie'],
    [11, '11th exit', '11e sortie'],
  ])('names exit %i of a roundabout', (exitNumber, expectedEnglish, expectedFrench) => {
    const maneuver = buildManeuver({ type: 'rotary', exitNumber });

    expect(formatInstruction(english, maneuver)).toContain(expectedEnglish);
    expect(formatInstruction(french, maneuver)).toContain(expectedFrench);
  });

  it('leaves out the street when it has no name', () => {
    expect(formatInstruction(french, buildManeuver({ streetName: '' }))).toBe('Tournez à droite');
  });
});

describe('formatSpokenArrival', () => {
  it('adds the condition of a reserved spot', () => {
    expect(formatSpokenArrival(english, buildSpot({ type: 'disabled' }), 'left')).toBe(
      'Your spot is on the left. PMR card required',
    );
  });

  it('falls back to the house numbers', () => {
    expect(formatSpokenArrival(english, buildSpot({ side: 'odd' }), null)).toBe(
      'Your spot is on the odd-numbered side',
    );
  });
});
