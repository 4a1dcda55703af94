import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Share } from 'react-native';
import * as rendering from '@/src/domains/rendering/render';
import { buildLibrary, greetingLibrary } from '@/test/helpers/build-library';
import {
  button,
  field,
  fill,
  moveKeyboard,
  pressBack,
  renderApp,
  restart,
  tap,
  wait,
} from '@/test/helpers/render-app';

const tickOn = (title) => within(button(title)).queryByLabelText('Used in this job');
const warnings = () => screen.queryAllByTestId('result-warning').map((line) => line.props.children);

test('a fresh install copies a finished message, and keeps its values over a restart', async () => {
  const app = await renderApp();
  await fill({ 'Customer Name': 'Dana ', 'ETA minutes': '10' });
  await tap('On my way', 'Copy');
  const text = "Hi Dana, I have your order and I'm on my way. See you in about 10 min.";
  expect(app.clipboard.copied).toEqual([text]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(`Copied. ${text}`);
  expect(screen.queryByTestId('result-text')).toBeNull();

  await restart(app);
  expect(field('Customer Name')).toHaveDisplayValue('Dana ', { normalizer: (typed) => typed });
  expect(tickOn('On my way')).toBeOnTheScreen();
  expect(tickOn("I'm outside")).toBeNull();
});

test('the copy icon copies a finished message at once, with a haptic', async () => {
  const { clipboard, haptics } = await renderApp({ library: greetingLibrary() });
  await fill({ 'Customer Name': 'Dana' });
  await tap('Copy Greet');
  expect(clipboard.copied).toEqual(['Hi Dana']);
  expect(haptics.tap).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Hi Dana')).toBeOnTheScreen();
});

test.each([
  ['Hi {Name}', 'needs Name', 'Missing: Name'],
  ['Hi {Nmae}', 'has an unknown tag', 'No input named "Nmae"'],
])(
  'the copy icon opens the sheet for %s, which only "Copy anyway" copies',
  async (content, note, warning) => {
    const { clipboard } = await renderApp({
      library: buildLibrary([{ input: 'Name' }, { script: 'Greet', content }]),
    });
    expect(screen.getByText(note)).toBeOnTheScreen();
    await tap('Copy Greet');
    expect(warnings()).toEqual([warning]);
    expect(clipboard.copied).toEqual([]);
    await tap('Copy anyway');
    expect(clipboard.copied).toEqual([content]);
  },
);

test('the sheet has fields for what was missing and for what the workflow does not show', async () => {
  await renderApp({
    library: buildLibrary([
      { input: 'Owner' },
      { input: 'Pet' },
      { input: 'Me', defaultValue: 'Sam', inWorkflow: false },
      { script: 'Fed', content: '{Owner}: {Pet} is fed. {Me}' },
    ]),
  });
  await fill({ Owner: 'Jo' });
  await tap('Fed');
  expect(screen.queryByLabelText('Owner')).toBeNull();
  await fill({ Pet: 'R' });
  await fill({ Pet: 'Rex', Me: 'Al' });
  expect(screen.getByTestId('result-text')).toHaveTextContent('Jo: Rex is fed. Al');
  expect(warnings()).toEqual([]);
  await pressBack();
  expect(screen.queryByTestId('result-text')).toBeNull();
  expect(field('Pet')).toHaveDisplayValue('Rex');
});

test('the sheet ends at the keyboard, and comes down as soon as that starts to close', async () => {
  await renderApp({ library: greetingLibrary() });
  await tap('Greet');
  moveKeyboard('keyboardWillShow', 300);
  expect(screen.getByLabelText('Greet')).toHaveStyle({ bottom: 300 });
  moveKeyboard('keyboardWillHide', 0);
  expect(screen.getByLabelText('Greet')).toHaveStyle({ bottom: 0 });
});

test('a value that the page does not show is never copied unseen', async () => {
  const { clipboard } = await renderApp({
    library: buildLibrary([
      { input: 'Owner', defaultValue: 'there', inWorkflow: false },
      { script: 'Greet', content: 'Hi {Owner}' },
    ]),
  });
  await tap('Copy Greet', 'Greet');
  await fill({ Owner: 'Ann' });
  await tap('Close', 'Copy Greet');
  expect(field('Owner')).toHaveDisplayValue('Ann');
  expect(clipboard.copied).toEqual(['Hi there']);
});

test('the field that names the job asks before its value becomes the default', async () => {
  const { storage } = await renderApp({ library: greetingLibrary() });
  fireEvent(field('Customer Name'), 'focus');
  await fill({ 'Customer Name': 'there' });
  await wait(500);
  await tap('Save as default');
  expect(storage.document('inputs')[0].defaultValue).toBeNull();
  await tap('Save as default');
  expect(storage.document('inputs')[0].defaultValue).toBe('there');
});

test('a failed copy keeps the sheet open with selectable text, and no tick', async () => {
  const { clipboard } = await renderApp({ library: buildLibrary([{ script: 'Done' }]) });
  clipboard.refuses = true;
  await tap('Done', 'Copy');
  expect(screen.getByText("Couldn't copy")).toBeOnTheScreen();
  expect(screen.getByTestId('result-text')).toHaveProp('selectable', true);
  await tap('Close');
  expect(tickOn('Done')).toBeNull();
});

test.each([
  ['is dismissed', async () => ({ action: 'dismissedAction' }), false],
  ['is aborted', () => Promise.reject(Object.assign(new Error(), { name: 'AbortError' })), false],
  ['never answers', () => new Promise(() => {}), false],
  ['answers "shared"', async () => ({ action: 'sharedAction' }), Platform.OS === 'ios'],
])('a share sheet that %s copies nothing and says nothing', async (_, answer, isTicked) => {
  const share = jest.spyOn(Share, 'share').mockImplementation(answer);
  const { clipboard, toasts } = await renderApp({
    library: buildLibrary([{ script: 'Done' }]),
    toasts: { show: jest.fn() },
  });
  await tap('Done', 'Share', 'Close');
  expect(share).toHaveBeenLastCalledWith({ message: 'Done text' });
  expect(clipboard.copied).toEqual([]);
  expect(toasts.show).not.toHaveBeenCalled();
  expect(tickOn('Done') !== null).toBe(isTicked);
});

test('a clear that cannot be saved keeps the values, and says so', async () => {
  const { storage } = await renderApp({ library: greetingLibrary() });
  await fill({ 'Customer Name': 'Dana' });
  storage.failNextWrite();
  await tap('Clear inputs', 'Clear');
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(field('Customer Name')).toHaveDisplayValue('Dana');
});

test('a quick pick fills its field, the clear icon empties it, and numbers get their keyboard', async () => {
  await renderApp({
    library: buildLibrary([
      { input: 'pH', choices: ['7', '7.4'] },
      { input: 'Gate', choices: ['1', 'side'] },
    ]),
  });
  await tap('7.4');
  expect(field('pH')).toHaveDisplayValue('7.4');
  expect(button('7.4')).toBeSelected();
  await tap('Clear pH');
  expect(field('pH')).toHaveDisplayValue('');
  expect(field('pH')).toHaveProp(
    'keyboardType',
    { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS],
  );
  expect(field('Gate')).toHaveProp('keyboardType', 'default');
});

test('a value holds 500 code points, and a longer one is refused beside its field', async () => {
  await renderApp({ library: greetingLibrary() });
  await fill({ 'Customer Name': '🛵'.repeat(500) });
  await fill({ 'Customer Name': 'x'.repeat(501) });
  expect(screen.getByText('Too long. The limit is 500 characters.')).toBeOnTheScreen();
  expect(field('Customer Name')).toHaveDisplayValue('🛵'.repeat(500));
});

test('a key renders only the previews that use its input', async () => {
  await renderApp({
    library: buildLibrary([
      { input: 'Owner' },
      { input: 'Pet' },
      { script: 'Hello', content: 'Hi {Owner}' },
      { script: 'Fed', content: 'Fed {Pet}' },
    ]),
  });
  await tap(screen.getByRole('switch', { name: 'Show/Hide Scripts' }));
  await fill({ Pet: 'Re' });
  const renderScript = jest.spyOn(rendering, 'renderScript');
  await fill({ Pet: 'Rex' });
  expect(renderScript.mock.calls.map(([content]) => content)).toEqual(['Fed {Pet}']);
  expect(screen.getAllByTestId('script-preview')[1]).toHaveTextContent('Fed Rex');
});
