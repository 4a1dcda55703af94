import { SUPPORT_EMAIL } from '@/src/config/support';
import { useServices } from '@/src/infrastructure/services';

/** The draft holds only a subject: none of the user's scripts or values. */
export function useWriteToSupport(): (subject: string) => Promise<void> {
  const { mail, clipboard, toasts } = useServices();

  async function offerAddress(title: string): Promise<void> {
    const detail = await clipboard.copy(SUPPORT_EMAIL).then(
      () => `Address copied: ${SUPPORT_EMAIL}`,
      () => `Write to ${SUPPORT_EMAIL} from any mail app.`,
    );
    toasts.show({ tone: 'problem', title, detail });
  }

  return async (subject) => {
    try {
      if (await mail.isAvailable()) await mail.compose({ to: SUPPORT_EMAIL, subject });
      else await offerAddress('No mail account is set up');
    } catch {
      await offerAddress("Couldn't open your mail app");
    }
  };
}
