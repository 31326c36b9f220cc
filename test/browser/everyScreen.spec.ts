import AxeBuilder from '@axe-core/playwright';
import { addSampleHousehold } from '../../dev/sample';
import { expect, test } from './fixtures';
import { TOUR } from './tour';
import { visit } from './tour/stop';

for (const [part, stops] of Object.entries(TOUR)) {
  test(`no ${part} screen logs an error or has a serious accessibility fault`, async ({ device, server }) => {
    test.slow();
    const { priya } = await addSampleHousehold(server.origin, server.clock.now(), 'Europe/London');
    const page = await device(priya);
    const faults: string[] = [];
    for (const stop of stops) {
      await visit(page, stop);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      faults.push(...serious.map(({ id, nodes }) => `${stop[0]}: ${id} at ${nodes[0].html.slice(0, 200)}`));
    }
    expect(faults).toEqual([]);
  });
}
