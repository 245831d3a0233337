import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from './types';

async function searchGuides(app: AppDriver, query: string): Promise<void> {
  await app.getTab('Guides').click();
  await app.page.getByRole('searchbox', { name: 'Rechercher dans les guides' }).fill(query);
}

async function openArticle(app: AppDriver, slug: string, scrollOffset = 0): Promise<void> {
  await app.launch({}, `guide/${slug}`);
  await app.getCurrentPage().getByText('Voir aussi').waitFor();
  await app.getCurrentPage().hover();
  await app.page.mouse.wheel(0, scrollOffset);
}

export const GUIDE_SCENES: Scenes = {
  guides: (app) => app.getTab('Guides').click(),
  'guides-tree': async (app) => {
    await app.getTab('Guides').click();
    await app.getButton(/^Grammaire, /).click();
    await app.getButton('Le nom').click();
  },
  'guides-search': (app) => searchGuides(app, 'après que subjonctif'),
  'guides-search-empty': (app) => searchGuides(app, 'zzzz'),
  'guides-selection': async (app) => {
    await searchGuides(app, 'participe passé avec avoir');
    await app.getButton(/^Le participe passé avec «\savoir/).click();
  },
  'guides-index': async (app) => {
    await app.getTab('Guides').click();
    await app.getButton('Index').click();
    await app.page.getByRole('slider').click({ position: { x: 22, y: 100 } });
  },
  article: (app) => openArticle(app, 'apres-que'),
  'article-table': (app) => openArticle(app, 'apres-que', 450),
  'article-end': (app) => openArticle(app, 'virgule-relative', 10_000),
};
