import { tickScript } from '@/src/domains/jobs/job.rules';
import { currentJob } from '@/src/domains/jobs/session';
import { excerpt } from '@/src/domains/library/text';
import { useServices } from '@/src/infrastructure/services';
import { useSessionAccess } from './use-session.hook';

// One SMS: an ordinary message shows whole.
const TOAST_EXCERPT_LENGTH = 160;

interface Send {
  /** Resolves with whether the clipboard took the text. */
  copy: () => Promise<boolean>;
  share: () => Promise<void>;
}

export function useSend(scriptId: string, text: string): Send {
  const { clipboard, shareSheet, haptics, toasts } = useServices();
  const session = useSessionAccess();

  function tickForCurrentJob(): () => void {
    const jobId = currentJob(session.read()).id;
    return () => session.saveBehind((latest) => tickScript(latest, jobId, scriptId));
  }

  async function copy(title: string): Promise<boolean> {
    const tick = tickForCurrentJob();
    try {
      await clipboard.copy(text);
    } catch {
      toasts.show({
        tone: 'problem',
        title: "Couldn't copy",
        detail: 'Press and hold the message to select it.',
      });
      return false;
    }
    haptics.tap();
    toasts.show({ tone: 'done', title, detail: excerpt(text, TOAST_EXCERPT_LENGTH) });
    tick();
    return true;
  }

  async function share(): Promise<void> {
    const tick = tickForCurrentJob();
    const result = await shareSheet.open(text);
    if (result === 'shared') tick();
    if (result === 'unavailable') await copy("Copied, as sharing isn't available here");
  }

  return { copy: () => copy('Copied'), share };
}
