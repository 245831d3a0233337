import { getEditCost } from '../editCost';
import { getPhoneticKey } from '../phoneticKey';

describe('getEditCost', () => {
  it('is zero for the same word', () => {
    expect(getEditCost('table', 'table')).toBe(0);
  });

  it.each([
    ['a dropped double letter', 'colline', 'coline', 'collne'],
    ['a doubled letter', 'table', 'tabble', 'tabule'],
    ['a silent ending', 'parmi', 'parmis', 'parmiv'],
    ['a neighboring AZERTY key', 'table', 'tzble', 'tpble'],
    ['a similar sound', 'rythme', 'rithme', 'rpthme'],
    ['a transposition', 'table', 'talbe', 'taule'],
    ['a run of dropped letters', 'comportement', 'comptement', 'cmportment'],
    ['a run of inserted letters', 'table', 'tamible', 'tamblie'],
    ['an error after the first letter', 'table', 'tabe', 'able'],
  ])('finds %s likelier than another error', (_name, word, likelyTypo, unlikelyTypo) => {
    expect(getEditCost(likelyTypo, word)).toBeLessThan(getEditCost(unlikelyTypo, word));
  });
});

describe('getPhoneticKey', () => {
  it.each([
    ['aupital', 'hôpital'],
    ['filozofi', 'philosophie'],
    ['bocou', 'beaucoup'],
    ['oizo', 'oiseaux'],
    ['ekcépsion', 'exception'],
    ['sicologi', 'psychologie'],
    ['évidaman', 'évidemment'],
    ['garson', 'garçon'],
    ['mistèr', 'mystère'],
    ['papiyon', 'papillon'],
    ['parfin', 'parfum'],
    ['maksimom', 'maximum'],
  ])('is the same for %s and %s', (typed, word) => {
    expect(getPhoneticKey(typed)).toBe(getPhoneticKey(word));
  });

  it.each([
    ['chat', 'cas'],
    ['bon', 'banc'],
    ['roue', 'rue'],
    ['guerre', 'gère'],
  ])('differs for %s and %s', (first, second) => {
    expect(getPhoneticKey(first)).not.toBe(getPhoneticKey(second));
  });
});
