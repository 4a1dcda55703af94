import { screen } from '@testing-library/react-native';
import { buildLibrary, greetingLibrary } from '@/test/helpers/build-library';
import { fill, openTab, renderApp, renderTab, tap } from '@/test/helpers/render-app';

test.each([
  [{ Placeholder: 'Gate #' }, 'Use only letters, digits and spaces, not "#".'],
  [{ Placeholder: 'owner' }, 'An input with this name already exists.'],
  [{ Placeholder: 'Minutes' }, 'This name would push "Full" past 2,000 characters.'],
  [{ 'Default value': 'x'.repeat(501) }, 'Too long. The limit is 500 characters.'],
  [{ 'Quick picks': [...'123456789'].join('\n') }, 'The limit is 8 quick picks.'],
])('bad input %# is refused in the form', async (values, error) => {
  const { storage } = await renderTab(
    'Inputs',
    buildLibrary([
      { input: 'ETA' },
      { input: 'Owner' },
      { script: 'Full', content: '{ETA}'.padEnd(2000, '.') },
    ]),
  );
  await tap('Edit ETA');
  await fill(values);
  await tap('Save');
  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(storage.writes).toEqual([]);
});

test('an input in any script is stored tidy, with its quick picks as pasted', async () => {
  const { storage } = await renderTab('Inputs', buildLibrary([]));
  await tap('Add input');
  await fill({
    Placeholder: ' ग्राहक  नाम ',
    'Default value': ' ',
    'Quick picks': 'a, b \r\n\r\nc\rc',
  });
  await tap('Save');
  expect(screen.getByText('{ग्राहक नाम}')).toBeOnTheScreen();
  expect(screen.getByText('Used in 0 workflows')).toBeOnTheScreen();
  expect(storage.document('inputs')).toMatchObject([
    { defaultValue: null, choices: ['a, b', 'c'] },
  ]);
});

test('a renamed input keeps its value and its messages', async () => {
  const { clipboard, storage } = await renderApp({ library: greetingLibrary() });
  await fill({ 'Customer Name': 'Dana' });
  await openTab('Inputs');
  await tap('Edit Customer Name');
  await fill({ Placeholder: 'CUSTOMER NAME' });
  await tap('Save');
  await openTab('Messages');
  await tap('Copy Greet');
  expect(clipboard.copied).toEqual(['Hi Dana']);
  expect(storage.document('scripts')[0].content).toBe('Hi {CUSTOMER NAME}');
});

test('a delete names what it affects, removes the field and leaves the tag', async () => {
  await renderTab('Inputs', greetingLibrary());
  await tap('Delete Customer Name');
  expect(screen.getByText(/1 workflow: "Pool"/)).toBeOnTheScreen();
  expect(screen.getByText(/1 script: "Greet"/)).toBeOnTheScreen();
  await tap('Delete');
  await openTab('Messages');
  expect(screen.queryByLabelText('Customer Name')).toBeNull();
  await tap('Greet');
  expect(screen.getByTestId('result-warning')).toHaveTextContent('No input named "Customer Name"');
});
