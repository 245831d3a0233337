import { screen } from '@testing-library/react-native';
import { openDictionary, pressControl, renderApp } from '../../../../test/renderApp';

async function openControls(verb: string) {
  await renderApp();
  await openDictionary(verb, 'Conjugaison');
  await pressControl('Options de conjugaison');
}

test('the controls combine', async () => {
  await openControls('laver');
  for (const name of ['Forme pronominale', 'Forme négative', 'Forme interrogative'])
    await pressControl(name, 'switch');
  expect(screen.getByText('ne s’est-il pas lavé ?')).toBeOnTheScreen();
});

test('a preceding object makes the participle agree with avoir', async () => {
  await openControls('manger');
  await pressControl('COD placé avant', 'switch');
  await pressControl('Féminin', 'radio');
  expect(screen.getByText('je les ai mangées')).toBeOnTheScreen();
});

test('a verb with two auxiliaries offers both', async () => {
  await openControls('monter');
  await pressControl('Avec avoir', 'radio');
  expect(screen.getByText('j’ai monté')).toBeOnTheScreen();
});

test('a verb with one auxiliary offers no choice', async () => {
  await openControls('manger');
  expect(screen.queryByLabelText('Avec être')).toBeNull();
});

test('the switch is locked on for a verb that is always pronominal', async () => {
  await renderApp();
  await openDictionary('souviens', 'Conjugaison');
  await pressControl('Options de conjugaison');
  expect(screen.getByRole('switch', { name: 'Forme pronominale', checked: true })).toBeDisabled();
});

test('the singular explains the polite "vous"', async () => {
  await openControls('aller');
  await pressControl('Singulier', 'radio');
  expect(screen.getByText(/vous de politesse/)).toBeOnTheScreen();
});

test('the form that the user arrived by is highlighted', async () => {
  await renderApp();
  await openDictionary('allons', 'Conjugaison');
  expect(screen.getAllByTestId('matched-form')[0]).toHaveTextContent('allons');
});

test('the link leads to the agreement rule of the auxiliary', async () => {
  await openControls('aller');
  await pressControl('Règles d’accord du participe passé', 'link');
  expect(await screen.findByRole('heading', { name: /avec « être »/ })).toBeOnTheScreen();
});
