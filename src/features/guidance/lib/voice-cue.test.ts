import { i18n } from '@/locales/i18n';
import { buildDrive, SessionRunner, type Point } from '@test/guidance-builders';

import { getDirections } from './directions';
import { getVoiceCue } from './voice-cue';

/** Drives `points`, and returns the text of each new cue. */
function listSpokenTexts(points: Point[], language = 'en'): string[] {
  const runner = new SessionRunner().receiveRoute(points, [{ modifier: 'left' }]);
  const textsByKey = new Map<string, string>();
  for (const fix of [{ ...runner.fix }, ...buildDrive(points)]) {
    runner.reportFixes([fix]);
    const directions = getDirections(runner.session, runner.fix);
    const cue = getVoiceCue(i18n.getFixedT(language), runner.session, directions);
    if (cue && !textsByKey.has(cue.key)) textsByKey.set(cue.key, cue.text);
  }
  return [...textsByKey.values()];
}

describe('getVoiceCue', () => {
  it('announces each step ahead and again at the junction', () => {
    const texts = listSpokenTexts([
      [95, -400],
      [95, 0],
      [300, 0],
    ]);

    expect(texts).toEqual([
      'Continue for 400 metres',
      'In 250 metres, turn left onto Rue des Dames',
      'Turn left onto Rue des Dames',
      'In 200 metres, your spot is on the right',
      'Your spot is on the right',
    ]);
  });

  it('gives the side together with a turn just before the spot', () => {
    const texts = listSpokenTexts([
      [275, -45],
      [275, 0],
      [300, 0],
    ]);

    expect(texts[0]).toBe('Turn left onto Rue des Dames, then your spot is on the right');
  });

  it('speaks kilometres in the local format', () => {
    const texts = listSpokenTexts(
      [
        [-900, 0],
        [300, 0],
      ],
      'fr',
    );

    expect(texts[0]).toBe('Continuez sur 1,2 kilomètre');
  });
});
