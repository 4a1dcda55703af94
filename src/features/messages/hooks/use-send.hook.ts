import { tickScript } from '@/src/domains/jobs/job.rules';
import { currentJob } from '@/src/domains/jobs/session';
import type { Script } from '@/src/domains/library/library.types';
import { excerpt } from '@/src/domains/library/text';
import { renderScript } from '@/src/domains/rendering/render';
import { useLibraryStore } from '@/src/domains/store/use-library.hook';
import { useServices } from '@/src/infrastructure/services';
import { useSessionAccess } from './use-session.hook';

// One SMS: an ordinary message shows whole.
const TOAST_EXCERPT_LENGTH = 160;

interface Send {
  /** Resolves with whether the clipboard took the text. */
  copy: () => Promise<boolean>;
  share: () => Promise<void>;
}

interface Outgoing {
  text: string;
  tick: () => void;
}

export function useSend(script: Script): Send {
  const { clipboard, shareSheet, haptics, toasts } = useServices();
  const store = useLibraryStore();
  const session = useSessionAccess();

  function prepare(): Outgoing {
    const job = currentJob(session.read());
    return {
      text: renderScript(script.content, store.getState().library.inputs, job.values).text,
      tick: () => session.saveBehind((latest) => tickScript(latest, job.id, script.id)),
    };
  }

  async function copy({ text, tick }: Outgoing, title: string): Promise<boolean> {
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
    const outgoing = prepare();
    const result = await shareSheet.open(outgoing.text);
    if (result === 'shared') outgoing.tick();
    if (result === 'unavailable') await copy(outgoing, "Copied, as sharing isn't available here");
  }

  return { copy: () => copy(prepare(), 'Copied'), share };
}
