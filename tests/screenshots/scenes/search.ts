import { STATIONS } from '@gleisfunk/dev/seed/berlin';

import type { Scene } from '../Scene';

function createQueryScene(name: string, query: string, expectedText: string): Scene {
  return {
    name,
    async show({ navigate, page }) {
      await navigate('Search');
      await page.getByRole('textbox', { name: 'Search stations' }).fill(query);
      await page.getByText(expectedText, { exact: true }).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'search-recent',
    async show({ navigate, page, preview }) {
      await preview.evaluate(({ stores }, stationId) => {
        stores.search.getState().addRecentSearch({ type: 'line', id: 'subway:U8' });
        stores.search.getState().addRecentSearch({ type: 'station', id: stationId });
      }, STATIONS.kottbusserTor);
      await navigate('Search');
      await page.getByText('Recent searches').waitFor();
    },
  },
  createQueryScene('search-stations', 'schoenh', 'Schönhauser Allee'),
  createQueryScene('search-lines', 'm4', 'Lines'),
  createQueryScene('search-no-results', 'xyzzy', 'Nothing found'),
];
