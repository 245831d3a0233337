import * as Speech from 'expo-speech';
import { speakText } from '../speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
const { getAvailableVoicesAsync, speak, stop } = jest.mocked(Speech);

function installVoices(...languages: string[]) {
  getAvailableVoicesAsync.mockResolvedValue(
    languages.map((language) => ({ language }) as Speech.Voice),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  installVoices('fr-FR');
  speak.mockImplementation((_text, options) => void (options?.onDone as () => void)());
});

test.each([
  [['en-US', 'fr-CA', 'fr-FR'], 'fr-FR'],
  [['en-US', 'fr-CA'], 'fr-CA'],
  [['fr'], 'fr'],
])('among the voices %j it uses %s', async (languages, language) => {
  installVoices(...languages);
  await speakText('lutrin');
  expect(speak).toHaveBeenCalledWith('lutrin', expect.objectContaining({ language }));
});

// Android returns no voice when its engine fails to start; until then the promise is pending.
test.each([[[]], [['en-US', 'frr-DE']]])('it rejects with the voices %j', async (languages) => {
  installVoices(...languages);
  await expect(speakText('lutrin')).rejects.toThrow('"fr"');
  expect(speak).not.toHaveBeenCalled();
});

test('it stops the current utterance first, since the engines queue them', async () => {
  await speakText('lutrin');
  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]!);
});

test('an interrupted utterance resolves', async () => {
  speak.mockImplementation((_text, options) => void (options?.onStopped as () => void)());
  await expect(speakText('lutrin')).resolves.toBeUndefined();
});

test('an engine error rejects', async () => {
  speak.mockImplementation((_text, options) => options?.onError?.(new Error('Synthesis failed')));
  await expect(speakText('lutrin')).rejects.toThrow('Synthesis failed');
});
