import { describe, expect, it } from 'vitest';
import { renderScene } from '../illustrations/module';
import { drawScene, sceneFile, sceneOf, VIEWS } from '../illustrations/scenes';
import { BUILDINGS, neighbourhoodsOf, SAMPLE_CITIES } from './neighbourhoods';
import { isOpenSpace } from './openSpaces';

describe('sample homes', () => {
  it('keep out of the Thames and the parks', () => {
    const [londonBridge, hydePark] = [
      { lat: 51.5079, lon: -0.0877 },
      { lat: 51.5073, lon: -0.1657 },
    ];
    expect([londonBridge, hydePark].map(isOpenSpace)).toEqual([true, true]);
    expect(SAMPLE_CITIES.flatMap(neighbourhoodsOf).filter(isOpenSpace)).toEqual([]);
  });

  it('have a well-formed picture for every view of every building', () => {
    const scenes = BUILDINGS.flatMap((building, seed) =>
      VIEWS.map((view) => ({ view, building, seed, city: SAMPLE_CITIES[seed % SAMPLE_CITIES.length] })),
    );
    for (const scene of scenes) {
      expect(sceneOf(sceneFile(scene))).toEqual(scene);
      expect(drawScene(scene)).not.toMatch(/NaN|undefined|false/);
    }
    expect(sceneOf('../secrets.jpg')).toBeNull();
  });

  it('render as the same JPEG each time', async () => {
    const scene = { view: 'living', building: 'tenement', city: 'edinburgh', seed: 3 } as const;
    const [first, second] = await Promise.all([renderScene(scene), renderScene(scene)]);
    expect(first.toString('hex', 0, 2)).toBe('ffd8');
    expect(first.equals(second)).toBe(true);
  });
});
