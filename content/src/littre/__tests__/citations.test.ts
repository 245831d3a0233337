import { createCitationExpander } from '../citations';

const expandCitation = createCitationExpander();

test.each([
  ['CORN.', 'Poly. III, 3', 'Pierre Corneille', 'Polyeucte'],
  ['MOL.', 'Éc. des f. I, 1', 'Molière', 'L’École des femmes'],
  ['VOLT.', 'M. de Cés. II, 5', 'Voltaire', 'La Mort de César'],
  ['VOLT.', "Lett. d'Argental, 4 juillet 1762", 'Voltaire', 'Correspondance'],
  ['MONTESQ.', 'Lett. pers. 12', 'Montesquieu', 'Lettres persanes'],
  ['LA BRUY.', 'XI', 'Jean de La Bruyère', 'Les Caractères'],
])('expands %s, %s', (name, reference, author, work) => {
  expect(expandCitation(name, reference)).toEqual({ author, work });
});

test.each([
  ['INCONNU', 'Cid, I'],
  ['CORN.', 'Titre inconnu, I'],
  ['CORN.', 'III, 2'],
  ['', 'Journ. offic.'],
])('guesses nothing for %j, %j', (name, reference) => {
  expect(expandCitation(name, reference)).toBeNull();
});
