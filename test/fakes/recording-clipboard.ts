export function createRecordingClipboard() {
  const clipboard = {
    copied: [] as string[],
    refuses: false,
    async copy(text: string) {
      if (clipboard.refuses) throw new Error('The clipboard refused');
      clipboard.copied.push(text);
    },
  };
  return clipboard;
}
