import { screen } from '@testing-library/react-native';
import { SUPPORT_EMAIL } from '@/src/config/support';
import { greetingLibrary } from '@/test/helpers/build-library';
import { button, openTab, renderTab, tap } from '@/test/helpers/render-app';

const open = () => renderTab('About', greetingLibrary());

test('each action opens the composer with its own subject and nothing else', async () => {
  const { mail, clipboard } = await open();
  await tap('Send feedback', 'Get help with a workflow');
  expect(mail.compose.mock.calls.flat()).toEqual([
    { to: SUPPORT_EMAIL, subject: 'Tellstep feedback' },
    { to: SUPPORT_EMAIL, subject: 'Help building a Tellstep workflow' },
  ]);
  expect(clipboard.copied).toEqual([]);
  expect(screen.getByText(SUPPORT_EMAIL)).toBeOnTheScreen();
});

test.each([
  ['No mail account is set up', (mail) => mail.isAvailable.mockResolvedValue(false)],
  ["Couldn't open your mail app", (mail) => mail.compose.mockRejectedValue(new Error())],
])('%s: the address is copied', async (toast, arrange) => {
  const { mail, clipboard } = await open();
  arrange(mail);
  await tap('Send feedback');
  expect(screen.getByText(toast)).toBeOnTheScreen();
  expect(clipboard.copied).toEqual([SUPPORT_EMAIL]);

  clipboard.refuses = true;
  await tap('Send feedback');
  expect(screen.getByText(`Write to ${SUPPORT_EMAIL} from any mail app.`)).toBeOnTheScreen();
});

test("the starter set is restored beside the user's records", async () => {
  const { storage } = await open();
  await tap('Restore starter set');
  await openTab('Messages');
  expect(button('On my way')).toBeOnTheScreen();
  expect(storage.document('scripts')[0]).toEqual(greetingLibrary().scripts[0]);
});
